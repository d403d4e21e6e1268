import {ActivityIndicator, View} from 'react-native';

import {colors} from '@/constants/theme';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {AppText} from '../AppText';

export function ProgressState({message}: {message: string}) {
  useAnnouncement(message);

  return (
    <View className="grow items-center justify-center gap-4">
      <ActivityIndicator aria-hidden size="large" color={colors.brand[50]} />
      <AppText className="text-center text-gray-60">{message}</AppText>
    </View>
  );
}
