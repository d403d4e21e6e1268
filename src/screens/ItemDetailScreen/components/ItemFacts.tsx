import {useTranslation} from 'react-i18next';

import {FactList} from '@/components/FactList';
import {Section} from '@/components/Section';
import type {Item} from '@/sync/item';

const FIELDS = [
  'ownerNames',
  'blockNumber',
  'plotNumber',
  'cadastralNumber',
  'note',
] as const;

export function ItemFacts({item}: {item: Item}) {
  const {t} = useTranslation();
  const facts = FIELDS.flatMap(field => {
    const value = item[field];
    return value ? [{label: t(`items.field.${field}`), value}] : [];
  });

  return facts.length === 0 ? null : (
    <Section title={t('items.detail.details')} className="gap-2">
      <FactList facts={facts} />
    </Section>
  );
}
