import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {BlockedReason} from '@/components/delivery/BlockedReason';
import {OfflineQueueNotice} from '@/components/delivery/OfflineQueueNotice';
import {ReplyAddress} from '@/components/delivery/ReplyAddress';
import {FormTextField} from '@/components/FormTextField';
import {ListRow} from '@/components/ListRow';
import {DiscardChangesSheet} from '@/components/modals/DiscardChangesSheet';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ShapeThumbnail} from '@/components/ShapeThumbnail';
import type {Item} from '@/sync/item';

import {useShareForm} from '../useShareForm';
import {RecipientsInput} from './RecipientsInput';

interface ShareFormProps {
  item: Item;
  replacedEntryId: string | undefined;
}

export function ShareForm({item, replacedEntryId}: ShareFormProps) {
  const {t} = useTranslation();
  const {control, recipientsField, leaveGuard, isLimitReached, sendShare} =
    useShareForm(item, replacedEntryId);

  return (
    <ScreenFrame
      title={t('delivery.share.title')}
      footer={
        <>
          {isLimitReached && (
            <BlockedReason message={t('errors.share_limit_reached')} />
          )}
          <Button
            icon={Send}
            label={t('delivery.share.send')}
            isDisabled={isLimitReached}
            onPress={sendShare}
          />
        </>
      }>
      <Card className="bg-brand-10 py-1">
        <ListRow
          leading={
            <ShapeThumbnail points={item.vertices} className="bg-white" />
          }
          title={item.name}
          subtitle={t('delivery.share.contents')}
        />
      </Card>
      <OfflineQueueNotice />
      <RecipientsInput field={recipientsField} />
      <FormTextField
        control={control}
        name="message"
        multiline
        label={t('delivery.share.message')}
      />
      <ReplyAddress purpose="replies" />
      <DiscardChangesSheet guard={leaveGuard} />
    </ScreenFrame>
  );
}
