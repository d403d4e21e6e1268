import {
  calculateDistance,
  formatDistance,
  type GeoPoint,
  type ManeuverType,
  type RouteProgress,
} from '@hotar/core';
import type {TFunction} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Ship from 'lucide-react-native/icons/ship';
import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {colors} from '@/constants/theme';
import {useLanguage} from '@/i18n/useLanguage';

import {useSpokenGuidance} from '../useSpokenGuidance';

const MANEUVER_ICONS: Record<ManeuverType, LucideIcon> = {
  depart: ArrowUp,
  straight: ArrowUp,
  slight_left: ArrowUpLeft,
  left: CornerUpLeft,
  slight_right: ArrowUpRight,
  right: CornerUpRight,
  u_turn: Undo,
  roundabout: RotateCcw,
  ferry: Ship,
  arrive: Flag,
};

/** A shorter leg from the road's end to the target is not worth a mention. */
const MIN_FINAL_LEG_M = 30;

/** Ten-metre steps stay readable at driving speed. */
const roundDistance = (distanceM: number) => Math.round(distanceM / 10) * 10;

function formatDuration(t: TFunction, durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  return hours > 0
    ? t('find.directions.hours', {hours, minutes})
    : t('find.directions.minutes', {minutes});
}

interface DrivingGuidanceProps {
  progress: RouteProgress;
  roadEnd: GeoPoint;
  targetPoint: GeoPoint;
}

export function DrivingGuidance({
  progress,
  roadEnd,
  targetPoint,
}: DrivingGuidanceProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {nextManeuver} = progress;
  const formatRounded = (distanceM: number) =>
    formatDistance(roundDistance(distanceM), language);
  const finalLegM = calculateDistance(roadEnd, targetPoint);
  const hasFinalLeg = finalLegM >= MIN_FINAL_LEG_M;

  const maneuverType = nextManeuver?.type ?? 'arrive';
  const Icon = MANEUVER_ICONS[maneuverType];
  const maneuverDistance = formatRounded(progress.nextManeuverDistanceM);
  // The provider's last instruction says "you have arrived", which is untrue ahead of the arrival.
  const instruction =
    nextManeuver && maneuverType !== 'arrive'
      ? nextManeuver.instruction
      : t(
          hasFinalLeg
            ? 'find.directions.driveToRoadEnd'
            : 'find.directions.driveToDestination',
        );
  useSpokenGuidance(
    `${maneuverDistance}. ${instruction}`,
    String(nextManeuver?.shapeIndex),
  );

  return (
    <>
      <View
        accessible
        className="flex-row items-center gap-3 rounded-xl bg-brand-10 px-4 py-3">
        <Icon size={44} strokeWidth={2.25} color={colors.brand[50]} />
        <View className="flex-1">
          <AppText variant="result" isNumeric>
            {maneuverDistance}
          </AppText>
          <AppText className="font-medium">{instruction}</AppText>
        </View>
      </View>
      <View accessible className="gap-0.5">
        <AppText variant="title" isNumeric className="text-center">
          {`${formatDuration(t, progress.remainingDurationS)} · ${formatRounded(progress.remainingDistanceM)}`}
        </AppText>
        {hasFinalLeg && (
          <AppText variant="secondary" className="text-center">
            {t('find.directions.finalLegLength', {
              distance: formatRounded(finalLegM),
            })}
          </AppText>
        )}
        <AppText variant="label" className="text-center font-regular">
          {t('find.directions.roadCredit')}
        </AppText>
      </View>
    </>
  );
}
