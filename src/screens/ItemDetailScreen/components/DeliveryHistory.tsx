import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Section} from '@/components/Section';
import {useDeliveryHistory} from '@/hooks/useDeliveryHistory';
import {useDisclosure} from '@/hooks/useDisclosure';

import {DeliveryRow} from './DeliveryRow';

const COLLAPSED_ROW_COUNT = 3;

export function DeliveryHistory({itemId}: {itemId: string}) {
  const {t} = useTranslation();
  const history = useDeliveryHistory(itemId);
  const olderRows = useDisclosure();
  if (history.length === 0) {
    return null;
  }

  const visibleRecords = history.filter(
    (record, index) =>
      olderRows.isOpen ||
      index < COLLAPSED_ROW_COUNT ||
      record.status !== 'sent',
  );
  return (
    <Section title={t('delivery.history')} className="gap-0">
      {visibleRecords.map(record => (
        <DeliveryRow key={record.id} record={record} />
      ))}
      {visibleRecords.length < history.length && (
        <Button
          variant="text"
          label={t('delivery.showOlder')}
          onPress={olderRows.open}
        />
      )}
    </Section>
  );
}
