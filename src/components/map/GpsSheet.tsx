import {formatAccuracy, formatLatLon, formatStereo70Point} from '@hotar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useDevicePosition} from '@/hooks/useLocation';
import {useLanguage} from '@/i18n/useLanguage';

import {AppText} from '../AppText';
import {Card} from '../Card';
import {ListRow} from '../ListRow';
import {mergeClasses} from '../mergeClasses';
import {BottomSheet} from '../modals/BottomSheet';
import {GPS_QUALITY_DOT_CLASSES} from './gpsQuality';
import {LocationNotice} from './LocationNotice';

const QUALITIES = ['good', 'fair', 'poor'] as const;

interface GpsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function GpsSheet(sheetProps: GpsSheetProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const position = useDevicePosition();

  return (
    <BottomSheet {...sheetProps} title={t('map.gps.title')}>
      <LocationNotice />
      {position && (
        <Card className="gap-1">
          <AppText variant="result">
            {formatAccuracy(position.accuracyM, language)}
          </AppText>
          <AppText variant="secondary">{t('map.gps.meaning')}</AppText>
          <AppText
            variant="secondary"
            isNumeric
            selectable
            className="mt-2 font-medium text-gray-90">
            {formatStereo70Point(position, language)}
          </AppText>
          <AppText variant="secondary" isNumeric selectable>
            {formatLatLon(position, language)}
          </AppText>
        </Card>
      )}
      <View>
        {QUALITIES.map(quality => (
          <ListRow
            key={quality}
            title={t(`map.gps.${quality}.title`)}
            subtitle={t(`map.gps.${quality}.advice`)}
            leading={
              <View
                className={mergeClasses(
                  'h-3 w-3 rounded-full',
                  GPS_QUALITY_DOT_CLASSES[quality],
                )}
              />
            }
          />
        ))}
      </View>
    </BottomSheet>
  );
}
