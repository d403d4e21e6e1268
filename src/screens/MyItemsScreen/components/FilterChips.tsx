import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import {OptionSheet} from '@/components/modals/OptionSheet';
import {useDisclosure} from '@/hooks/useDisclosure';

import type {ItemFilter} from '../filterItems';

const KINDS = ['all', 'parcel', 'point'] as const;
const SYNC_STATES = ['all', 'synced', 'local', 'syncing', 'error'] as const;

interface FilterChipsProps {
  filter: ItemFilter;
  onChange: (changes: Partial<ItemFilter>) => void;
}

export function FilterChips({filter, onChange}: FilterChipsProps) {
  const {t} = useTranslation();
  const syncStateSheet = useDisclosure();
  const isSyncStateChosen = filter.syncState !== 'all';

  return (
    <>
      <ChipRow>
        {KINDS.map(kind => (
          <Chip
            key={kind}
            label={t(`items.list.kind.${kind}`)}
            isSelected={filter.kind === kind}
            onPress={() => onChange({kind})}
          />
        ))}
        <Chip
          label={
            isSyncStateChosen
              ? t(`items.syncState.${filter.syncState}`)
              : t('items.list.syncFilter')
          }
          isSelected={isSyncStateChosen}
          trailingIcon={ChevronDown}
          onPress={syncStateSheet.open}
        />
      </ChipRow>
      <OptionSheet
        isOpen={syncStateSheet.isOpen}
        onClose={syncStateSheet.close}
        title={t('items.list.syncFilterTitle')}
        options={SYNC_STATES.map(value => ({
          value,
          label: t(`items.syncState.${value}`),
          description:
            value === 'all' ? undefined : t(`items.syncStateHint.${value}`),
        }))}
        value={filter.syncState}
        onChange={syncState => onChange({syncState})}
      />
    </>
  );
}
