import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {colors} from '@/constants/theme';
import type {Item} from '@/sync/item';

import {AppText} from '../AppText';
import {Section} from '../Section';
import {ParcelSummary} from './ParcelSummary';

const PRIVATE_FIELD_KEYS = ['owners', 'notes', 'measurement'] as const;

/** What others see of a public parcel, drawn as they see it, and what they never do. */
export function PublicFieldsPreview({item}: {item: Item}) {
  const {t} = useTranslation();

  return (
    <>
      <Section title={t('community.publish.visible')}>
        <ParcelSummary
          parcel={{...item, areaM2: item.areaM2 ?? 0}}
          className="rounded-xl border border-gray-20 px-3"
        />
        <AppText variant="secondary">{t('community.publish.nameHint')}</AppText>
      </Section>
      <Section title={t('community.publish.neverVisible')}>
        {PRIVATE_FIELD_KEYS.map(key => (
          <View key={key} className="flex-row items-center gap-2.5">
            <EyeOff size={18} color={colors.gray[60]} />
            <AppText variant="secondary" className="flex-1 text-gray-90">
              {t(`community.publish.${key}`)}
            </AppText>
          </View>
        ))}
      </Section>
    </>
  );
}
