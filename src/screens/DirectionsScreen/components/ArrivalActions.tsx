import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import type {NavigationTarget} from '@/hooks/useNavigationTarget';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import type {StakeOut} from '../useStakeOut';

export function ArrivalActions({
  target,
  stakeOut: {reachedIndexes, dispatch},
}: {
  target: NavigationTarget;
  stakeOut: StakeOut;
}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isComplete = reachedIndexes.length === target.points.length;

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        icon={Undo}
        label={t('find.directions.undo')}
        onPress={() => dispatch('undo')}
        className="px-4"
      />
      <Button
        label={t(isComplete ? 'common.done' : 'find.directions.continue')}
        onPress={isComplete ? navigation.goBack : () => dispatch('next')}
        className="flex-1"
      />
    </View>
  );
}
