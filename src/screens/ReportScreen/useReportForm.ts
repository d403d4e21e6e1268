import {zodResolver} from '@hookform/resolvers/zod';
import {REPORT_REASONS, reportTextSchema, type ReportReason} from '@hotar/core';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {getReasonCode} from '@/api/reasonCode';
import {createReport} from '@/generated';
import {communityQueryKeys} from '@/hooks/communityQueryKeys';
import {useApiClient} from '@/hooks/useApiClient';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useToast} from '@/hooks/useToast';

const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'report_reason_required'),
  text: reportTextSchema,
});

export type ReportFormValues = z.infer<typeof reportFormSchema>;

export function useReportForm(itemId: string, initialReason?: ReportReason) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const {showToast} = useToast();
  const {control, handleSubmit} = useForm<ReportFormValues>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: {reason: initialReason, text: ''},
  });
  const textLength = useWatch({control, name: 'text'}).trim().length;
  const leaveGuard = useLeaveGuard(textLength > 0);

  const {mutate, isPending, error} = useMutation({
    mutationFn: (values: ReportFormValues) =>
      createReport({client, body: {itemId, ...values}}),
    // The parcel may have become hidden, by this report or an earlier one.
    onSettled: () =>
      void queryClient.invalidateQueries({
        queryKey: communityQueryKeys.publicParcels,
      }),
  });

  function leaveAfterSending() {
    showToast(t('community.report.sent'));
    leaveGuard.allowLeave();
    navigation.goBack();
  }

  return {
    control,
    textLength,
    leaveGuard,
    reasonCode: error && getReasonCode(error),
    isSending: isPending,
    sendReport: () =>
      void handleSubmit(values =>
        mutate(values, {onSuccess: leaveAfterSending}),
      )(),
  };
}
