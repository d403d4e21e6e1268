import type {Fact} from '@hotar/core';
import {View} from 'react-native';

import {AppText} from './AppText';

export function FactList({facts}: {facts: readonly Fact[]}) {
  return (
    <View className="gap-2">
      {facts.map(({label, value}) => (
        <View key={label} accessible className="flex-row gap-3">
          <AppText variant="secondary" className="w-2/5">
            {label}
          </AppText>
          <AppText
            variant="secondary"
            selectable
            className="flex-1 font-medium text-gray-90">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
