import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Skeleton} from './Skeleton';

export function ListSkeleton({rowCount = 5}: {rowCount?: number}) {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="shrink overflow-hidden">
      {Array.from({length: rowCount}, (_, rowIndex) => (
        <View
          key={rowIndex}
          className="flex-row items-center gap-3.5 py-3.5"
          style={{opacity: 1 - rowIndex / (rowCount + 1)}}>
          <Skeleton className="h-12 w-12 rounded-xl" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-4/5" />
          </View>
        </View>
      ))}
    </View>
  );
}
