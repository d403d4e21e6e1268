import {View} from 'react-native';

import {AppText} from './AppText';

export function NumberedList({entries}: {entries: readonly string[]}) {
  return (
    <View role="list" className="gap-2">
      {entries.map((entry, index) => (
        <View key={entry} accessible role="listitem" className="flex-row gap-2">
          <AppText isNumeric variant="strong" className="text-brand-60">
            {index + 1}.
          </AppText>
          <AppText className="flex-1 text-gray-70">{entry}</AppText>
        </View>
      ))}
    </View>
  );
}
