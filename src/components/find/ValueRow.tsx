import {View} from 'react-native';

import {AppText} from '../AppText';

interface ValueRowProps {
  values: {label: string; value: string}[];
}

/** Labelled values in equal columns. */
export function ValueRow({values}: ValueRowProps) {
  return (
    <View className="flex-row gap-3">
      {values.map(({label, value}) => (
        <View key={label} accessible className="flex-1">
          <AppText variant="label">{label}</AppText>
          <AppText variant="strong" isNumeric selectable>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
