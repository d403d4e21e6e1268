import {formatAccuracy} from '@hotar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {shadows} from '@/constants/theme';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useDevicePosition, useLocationStatus} from '@/hooks/useLocation';
import {useLanguage} from '@/i18n/useLanguage';

import {AppText} from '../AppText';
import {mergeClasses} from '../mergeClasses';
import {Touchable} from '../Touchable';
import {getGpsQuality, GPS_QUALITY_DOT_CLASSES} from './gpsQuality';
import {GpsSheet} from './GpsSheet';

export function GpsPill() {
  const {t} = useTranslation();
  const language = useLanguage();
  const status = useLocationStatus();
  const position = useDevicePosition();
  const sheet = useDisclosure();

  const isSearching = status === 'waiting' || status === 'checking';
  const labelWithoutPosition = t(
    isSearching ? 'map.gps.searching' : 'map.gps.unavailable',
  );

  return (
    <>
      <Touchable
        accessibilityHint={t('map.gps.hint')}
        onPress={sheet.open}
        style={shadows.floating}
        className="min-h-12 shrink flex-row items-center gap-2 rounded-full bg-white px-4">
        <View
          className={mergeClasses(
            'h-2.5 w-2.5 rounded-full',
            position
              ? GPS_QUALITY_DOT_CLASSES[getGpsQuality(position.accuracyM)]
              : 'bg-gray-40',
          )}
        />
        <AppText
          variant="secondary"
          numberOfLines={1}
          className="shrink font-semibold text-gray-90">
          {position
            ? `GPS ${formatAccuracy(position.accuracyM, language)}`
            : labelWithoutPosition}
        </AppText>
      </Touchable>
      <GpsSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
