import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/theme';

interface RoundActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function RoundAction({icon: Icon, label, onPress}: RoundActionProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-w-16 flex-auto items-center gap-1.5">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-brand-10">
        <Icon size={22} color={colors.brand[60]} />
      </View>
      <AppText variant="label" className="text-center text-gray-70">
        {label}
      </AppText>
    </Touchable>
  );
}
