import {View, type ViewProps} from 'react-native';

import {mergeClasses} from './mergeClasses';

export function Card({className, ...viewProps}: ViewProps) {
  return (
    <View
      className={mergeClasses('rounded-xl bg-gray-10 p-4', className)}
      {...viewProps}
    />
  );
}
