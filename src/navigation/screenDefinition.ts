import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

import type {RouteParams, ScreenProps} from './routeParams';

export type ScreenDefinition = {
  [Name in keyof RouteParams]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
}[keyof RouteParams];
