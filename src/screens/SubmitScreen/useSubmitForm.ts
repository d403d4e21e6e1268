import {zodResolver} from '@hookform/resolvers/zod';
import {CONSENT_VERSION, LIMITS} from '@hotar/core';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useAccount} from '@/hooks/useAccount';
import {useDeliveryHistory} from '@/hooks/useDeliveryHistory';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useEnqueueDelivery} from '@/hooks/useEnqueueDelivery';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useLanguage} from '@/i18n/useLanguage';
import type {RouteParams} from '@/navigation/routeParams';
import {countRecentDeliveries} from '@/sync/deliveryHistory';
import type {LocalItem} from '@/sync/item';

import {
  getInitialValues,
  pdfSchema,
  submissionSchema,
  type ApplicantValues,
} from './applicantForm';
import {useTownHall} from './useTownHall';

export function useSubmitForm(
  item: LocalItem,
  {replacedEntryId, isForPrinting}: RouteParams['Submit'],
) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {outbox} = useAccount();
  const history = useDeliveryHistory(item.id);
  const townHall = useTownHall(item);
  const repeatWarning = useDisclosure();
  const type: 'pdf' | 'submission' =
    isForPrinting || townHall.officeEmail === null ? 'pdf' : 'submission';

  const {control, formState, getValues, handleSubmit} =
    useForm<ApplicantValues>({
      resolver: zodResolver(type === 'pdf' ? pdfSchema : submissionSchema),
      defaultValues: getInitialValues(outbox.find(replacedEntryId)?.request),
    });
  const leaveGuard = useLeaveGuard(formState.isDirty);
  const enqueue = useEnqueueDelivery(item, leaveGuard, replacedEntryId);
  const previousSubmission = history.find(
    record => record.type === 'submission' && record.status !== 'failed',
  );

  function findBlockedReason(): string | null {
    if (!item.siruta) {
      return t('delivery.submit.cityRequired');
    }
    if (townHall.needsConfirmation) {
      return t('delivery.submit.confirmationRequired');
    }
    const recentCount = countRecentDeliveries(
      history,
      'submission',
      Date.now(),
    );
    return type === 'submission' &&
      recentCount >= LIMITS.submissionsPerParcelPerDay
      ? t('errors.submission_limit_reached')
      : null;
  }

  function enqueueRequest({cnp, consent, ...applicant}: ApplicantValues) {
    repeatWarning.close();
    if (!item.siruta) {
      return;
    }
    const fields = {...applicant, siruta: item.siruta, language};
    const consentFields = {
      consent,
      consentVersion: CONSENT_VERSION,
      consentedAt: new Date().toISOString(),
    };
    enqueue(
      type === 'pdf'
        ? {type, fields}
        : {type, fields: {...fields, ...consentFields, cnp}},
    );
  }

  return {
    type,
    townHall,
    control,
    getValues,
    leaveGuard,
    repeatWarning,
    previousSubmission,
    blockedReason: findBlockedReason(),
    // Unlike a text field, the box cannot be focused to bring its error into view.
    isOnlyConsentMissing:
      type === 'submission' &&
      Object.keys(formState.errors).join() === 'consent',
    send: handleSubmit(
      type === 'submission' && previousSubmission
        ? repeatWarning.open
        : enqueueRequest,
    ),
    confirmRepeat: handleSubmit(enqueueRequest),
  };
}
