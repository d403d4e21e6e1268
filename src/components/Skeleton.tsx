import {View} from 'react-native';

import {mergeClasses} from './mergeClasses';

/** A placeholder for content that is loading. `className` gives its size. */
export function Skeleton({className}: {className: string}) {
  return <View className={mergeClasses('rounded-md bg-gray-20', className)} />;
}
