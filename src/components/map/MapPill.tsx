import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {colors} from '@/constants/theme';

import {AppText} from '../AppText';

interface MapPillProps {
  label: string;
  icon?: LucideIcon;
}

/** A short status or instruction over the map. Taps pass through it. */
export function MapPill({label, icon: Icon}: MapPillProps) {
  return (
    <View
      pointerEvents="none"
      className="max-w-full flex-row items-center gap-2 rounded-2xl bg-map-label px-3.5 py-1.5">
      {Icon && <Icon size={16} color={colors.white} />}
      <AppText variant="label" className="shrink text-white">
        {label}
      </AppText>
    </View>
  );
}
