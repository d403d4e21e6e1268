import type {GeoPoint} from '@hotar/core';
import Globe from 'lucide-react-native/icons/globe';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../AppText';
import {Notice} from '../Notice';
import {Skeleton} from '../Skeleton';
import {useLocationDescription} from './useLocationDescription';

interface LocationSummaryProps {
  point: GeoPoint;
  /** Without a title, the city is the title. */
  title?: string | null;
}

/** The city and county of a location, and its distance from the user. */
export function LocationSummary({point, title}: LocationSummaryProps) {
  const {t} = useTranslation();
  const description = useLocationDescription(point);
  const {cityLabel, distanceLabel, isBeyondBorder} = description;
  const details = [title && cityLabel, distanceLabel]
    .filter(Boolean)
    .join(' · ');

  return (
    <View className="gap-3">
      <View className="gap-0.5">
        {description.isCityLoading && !title ? (
          <Skeleton className="h-7 w-48" />
        ) : (
          <AppText variant="title" role="heading" numberOfLines={3}>
            {title ?? cityLabel ?? t('find.result.location')}
          </AppText>
        )}
        {details ? <AppText variant="secondary">{details}</AppText> : null}
        {description.isCityUnavailable && !isBeyondBorder && (
          <AppText variant="secondary">
            {t('find.result.cityUnavailable')}
          </AppText>
        )}
      </View>
      {(isBeyondBorder || description.isOutsideEveryCity) && (
        <Notice
          tone="warning"
          icon={Globe}
          message={t(
            isBeyondBorder ? 'find.result.beyondBorder' : 'find.result.noCity',
          )}
        />
      )}
    </View>
  );
}
