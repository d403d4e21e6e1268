import FileText from 'lucide-react-native/icons/file-text';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {BlockedReason} from '@/components/delivery/BlockedReason';
import {OfflineQueueNotice} from '@/components/delivery/OfflineQueueNotice';
import {ReplyAddress} from '@/components/delivery/ReplyAddress';
import {BottomSheet} from '@/components/modals/BottomSheet';
import {ConfirmSheet} from '@/components/modals/ConfirmSheet';
import {DiscardChangesSheet} from '@/components/modals/DiscardChangesSheet';
import {Notice} from '@/components/Notice';
import {OverlapNotice} from '@/components/OverlapNotice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useDisclosure} from '@/hooks/useDisclosure';
import {formatDateTime} from '@/i18n/formatDateTime';
import {useLanguage} from '@/i18n/useLanguage';
import type {RouteParams} from '@/navigation/routeParams';
import type {LocalItem} from '@/sync/item';

import {useSubmitForm} from '../useSubmitForm';
import {ApplicantFields} from './ApplicantFields';
import {DeedNumbersPrompt} from './DeedNumbersPrompt';
import {NearbyCities} from './NearbyCities';
import {RequestPreview} from './RequestPreview';
import {TownHallCard} from './TownHallCard';

interface SubmitFormProps {
  item: LocalItem;
  params: RouteParams['Submit'];
}

export function SubmitForm({item, params}: SubmitFormProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const preview = useDisclosure();
  const form = useSubmitForm(item, params);
  const {type, townHall, blockedReason, previousSubmission} = form;
  const isPdf = type === 'pdf';
  const footerMessage =
    blockedReason ??
    (form.isOnlyConsentMissing ? t('delivery.submit.consentMissing') : null);

  return (
    <ScreenFrame
      title={t('delivery.submit.title')}
      footer={
        <>
          {footerMessage ? (
            <BlockedReason message={footerMessage} />
          ) : (
            <Button
              variant="text"
              icon={FileText}
              label={t('delivery.submit.preview')}
              className="-my-2"
              onPress={preview.open}
            />
          )}
          <Button
            label={t(`delivery.submit.send.${type}`)}
            isDisabled={blockedReason !== null}
            onPress={form.send}
          />
        </>
      }>
      <TownHallCard item={item} townHall={townHall} />
      <NearbyCities item={item} townHall={townHall} />
      {townHall.officeEmail === null && (
        <Notice tone="warning" message={t('delivery.submit.noOfficeAddress')} />
      )}
      <OverlapNotice item={item} />
      <OfflineQueueNotice />
      <ApplicantFields control={form.control} isPdf={isPdf} />
      <DeedNumbersPrompt item={item} />
      <ReplyAddress purpose={isPdf ? 'pdf' : 'replies'} />

      <BottomSheet
        isOpen={preview.isOpen}
        onClose={preview.close}
        title={t('delivery.submit.previewTitle')}>
        <RequestPreview item={item} values={form.getValues()} isPdf={isPdf} />
      </BottomSheet>
      {previousSubmission && (
        <ConfirmSheet
          isOpen={form.repeatWarning.isOpen}
          onClose={form.repeatWarning.close}
          onConfirm={form.confirmRepeat}
          title={t('delivery.submit.repeatTitle')}
          message={t('delivery.submit.repeatMessage', {
            time: formatDateTime(previousSubmission.createdAt, language),
          })}
          confirmLabel={t('delivery.submit.repeatConfirm')}
        />
      )}
      <DiscardChangesSheet guard={form.leaveGuard} />
    </ScreenFrame>
  );
}
