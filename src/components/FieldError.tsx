import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';

import {colors} from '@/constants/theme';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {AppText} from './AppText';

export function FieldError({message}: {message: string}) {
  useAnnouncement(message);

  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <CircleAlert size={16} color={colors.error[60]} />
      </View>
      <AppText variant="secondary" className="flex-1 text-error-60">
        {message}
      </AppText>
    </View>
  );
}
