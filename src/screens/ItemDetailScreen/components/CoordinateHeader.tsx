import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';

/** Screen readers skip it, since each row names its own values. */
export function CoordinateHeader() {
  const {t} = useTranslation();
  return (
    <View aria-hidden className="flex-row items-end gap-1 py-2">
      <AppText variant="label" className="flex-[4] font-semibold">
        Stereo 70
      </AppText>
      <AppText variant="label" className="flex-[5] text-right">
        {t('items.detail.northColumn')}
      </AppText>
      <AppText variant="label" className="flex-[5] text-right">
        {t('items.detail.eastColumn')}
      </AppText>
    </View>
  );
}
