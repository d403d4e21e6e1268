import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {AppText} from './AppText';
import {mergeClasses} from './mergeClasses';
import {TONES, type Tone} from './tones';

interface BadgeProps {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
}

export function Badge({label, icon: Icon, tone = 'neutral'}: BadgeProps) {
  const {color, textClass, fillClass} = TONES[tone];

  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-0.5',
        fillClass,
      )}>
      <Icon size={14} color={color} />
      <AppText variant="label" className={mergeClasses('shrink', textClass)}>
        {label}
      </AppText>
    </View>
  );
}
