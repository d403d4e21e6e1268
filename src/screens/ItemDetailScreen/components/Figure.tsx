import {View} from 'react-native';

import {AppText} from '@/components/AppText';

export function Figure({label, value}: {label: string; value: string}) {
  return (
    <View accessible className="gap-0.5">
      <AppText variant="label">{label}</AppText>
      <AppText variant="header" className="font-bold">
        {value}
      </AppText>
    </View>
  );
}
