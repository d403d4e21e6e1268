import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useStackNavigation} from '@/hooks/useStackNavigation';

import {IconButton} from '../IconButton';
import {GpsPill} from '../map/GpsPill';

/** Close, the GPS pill, and `children` at the trailing end. */
export function MeasureTopBar({children}: {children?: ReactNode}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <>
      <IconButton
        variant="floating"
        icon={X}
        accessibilityLabel={t('common.close')}
        onPress={() => navigation.goBack()}
      />
      <GpsPill />
      <View pointerEvents="box-none" className="min-w-12 flex-row gap-2">
        {children}
      </View>
    </>
  );
}
