import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {AccountParams} from './params/account';
import type {CommunityParams} from './params/community';
import type {FindParams} from './params/find';
import type {ItemsParams} from './params/items';
import type {MapParams} from './params/map';
import type {MeasureParams} from './params/measure';

export type RouteParams = AccountParams &
  CommunityParams &
  FindParams &
  ItemsParams &
  MapParams &
  MeasureParams;

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export type StackNavigation = NativeStackNavigationProp<RouteParams>;
