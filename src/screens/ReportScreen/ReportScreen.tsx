import {LIMITS} from '@hotar/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ParcelSummary} from '@/components/community/ParcelSummary';
import {FormTextField} from '@/components/FormTextField';
import {DiscardChangesSheet} from '@/components/modals/DiscardChangesSheet';
import {Notice} from '@/components/Notice';
import {ReasonNotice} from '@/components/ReasonNotice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useRequireAccount} from '@/hooks/useRequireAccount';
import type {ScreenProps} from '@/navigation/routeParams';

import {ReasonField} from './components/ReasonField';
import {useReportForm} from './useReportForm';

export function ReportScreen({route}: ScreenProps<'Report'>) {
  const {t} = useTranslation();
  const {parcel, reason} = route.params;
  const isOnline = useIsOnline();
  const requireAccount = useRequireAccount();
  const form = useReportForm(parcel.id, reason);

  return (
    <ScreenFrame
      title={t('community.report.title')}
      footer={
        <>
          {isOnline ? (
            <ReasonNotice reasonCode={form.reasonCode} />
          ) : (
            <Notice
              tone="warning"
              icon={CloudOff}
              message={t('community.report.offline')}
            />
          )}
          <Button
            icon={Flag}
            label={t('community.report.send')}
            isDisabled={!isOnline}
            isLoading={form.isSending}
            onPress={() => requireAccount(form.sendReport)}
          />
        </>
      }>
      <ParcelSummary
        parcel={parcel}
        className="rounded-xl border border-gray-20 px-3"
      />
      <ReasonField control={form.control} />
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t('community.report.textLabel')}
        hint={t('community.report.textHint', {length: form.textLength})}
        maxLength={LIMITS.reportTextMaxLength}
      />
      <Notice
        tone="neutral"
        icon={ShieldCheck}
        message={t('community.report.privacy')}
      />
      <DiscardChangesSheet guard={form.leaveGuard} />
    </ScreenFrame>
  );
}
