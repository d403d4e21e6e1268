import {
  formatDistance,
  getCompassPoint,
  getRelativeDirection,
  normalizeDegrees,
  type Guidance,
} from '@hotar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {DevicePosition} from '@/atoms/location';
import {AppText} from '@/components/AppText';
import {mergeClasses} from '@/components/mergeClasses';
import {useScaledWindowHeight} from '@/hooks/useScaledWindowHeight';
import {useLanguage} from '@/i18n/useLanguage';

import {useHeading} from '../useHeading';
import {useSpokenGuidance} from '../useSpokenGuidance';
import {CompassDial} from './CompassDial';

const STACKED_DIAL_SIZE = 200;
const DIAL_SIZES = {straightLine: 104, walking: 112, arrived: 72};
/** On a shorter screen the dial stands beside the text, to leave room for the map. */
const MIN_STACKED_HEIGHT = 740;

interface BearingGuidanceProps {
  phase: 'straightLine' | 'walking' | 'arrived';
  /** Names the target in spoken guidance. */
  title: string;
  guidance: Guidance;
  position: DevicePosition;
}

export function BearingGuidance({
  phase,
  title,
  guidance,
  position,
}: BearingGuidanceProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {source, trueHeadingDeg} = useHeading(position);
  const scaledHeight = useScaledWindowHeight();
  const {distanceM, trueBearingDeg, northOffsetM, eastOffsetM} = guidance;
  const isStacked = phase === 'walking' && scaledHeight >= MIN_STACKED_HEIGHT;
  const hasArrived = phase === 'arrived';

  const distance = formatDistance(distanceM, language);
  const direction = t(`find.compass.${getCompassPoint(trueBearingDeg)}`);
  const formatOffset = (
    offsetM: number,
    positive: 'north' | 'east',
    negative: 'south' | 'west',
  ) =>
    `${formatDistance(Math.abs(offsetM), language)} ${t(`find.compass.${Math.round(offsetM) < 0 ? negative : positive}`)}`;
  const instruction = t(`find.directions.instruction.${phase}`, {
    direction,
    distance,
    degrees: normalizeDegrees(Math.round(trueBearingDeg)),
  });

  const side =
    source === 'north_up'
      ? null
      : t(
          `find.sides.${getRelativeDirection(trueBearingDeg - trueHeadingDeg)}`,
        );
  const spokenText = hasArrived
    ? t('find.directions.spokenArrival', {title})
    : [distance, side, direction].filter(Boolean).join(', ');
  useSpokenGuidance(spokenText, `${phase} ${title}`);

  const alignmentClass = isStacked ? 'text-center' : undefined;
  return (
    <View
      className={mergeClasses(
        'items-center',
        isStacked ? 'gap-2' : 'flex-row gap-4',
      )}>
      <CompassDial
        size={isStacked ? STACKED_DIAL_SIZE : DIAL_SIZES[phase]}
        headingDeg={trueHeadingDeg}
        bearingDeg={trueBearingDeg}
        hasArrived={hasArrived}
        accessibilityLabel={spokenText}
      />
      <View accessible className={isStacked ? 'self-stretch' : 'flex-1'}>
        <AppText
          isNumeric
          variant={isStacked ? 'display' : 'result'}
          className={mergeClasses(
            alignmentClass,
            hasArrived && 'text-success-60',
          )}>
          {hasArrived ? t('find.directions.reached') : distance}
        </AppText>
        <AppText className={mergeClasses('text-gray-70', alignmentClass)}>
          {instruction}
        </AppText>
        {phase !== 'straightLine' && (
          <AppText isNumeric variant="secondary" className={alignmentClass}>
            {`${formatOffset(northOffsetM, 'north', 'south')} · ${formatOffset(eastOffsetM, 'east', 'west')}`}
          </AppText>
        )}
        {source !== 'compass' && !hasArrived && (
          <AppText
            variant="label"
            className={mergeClasses('mt-1', alignmentClass)}>
            {t(`find.directions.headingSource.${source}`)}
          </AppText>
        )}
      </View>
    </View>
  );
}
