import {useNavigation} from '@react-navigation/native';

import type {StackNavigation} from '@/navigation/routeParams';

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
