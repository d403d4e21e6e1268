import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {mergeClasses} from '../mergeClasses';
import {TONES, type Tone} from '../tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon: Icon,
  tone = 'info',
  size = 48,
}: IconTileProps) {
  const {color, fillClass} = TONES[tone];

  return (
    <View
      className={mergeClasses(
        'items-center justify-center rounded-xl',
        fillClass,
      )}
      style={{width: size, height: size}}>
      <Icon size={size / 2} color={color} />
    </View>
  );
}
