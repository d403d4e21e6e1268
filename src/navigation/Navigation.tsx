import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAtomValue} from 'jotai';
import type {ComponentType} from 'react';

import {hasSeenIntroAtom} from '@/atoms/intro';
import {AccountPrompts} from '@/components/account/AccountPrompts';
import {CityListPrefetcher} from '@/components/CityListPrefetcher';
import {colors} from '@/constants/theme';

import type {RouteParams} from './routeParams';
import {accountScreens} from './screens/account';
import {communityScreens} from './screens/community';
import {findScreens} from './screens/find';
import {itemsScreens} from './screens/items';
import {mapScreens} from './screens/map';
import {measureScreens} from './screens/measure';
import {useIncomingLinks} from './useIncomingLinks';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREENS = [
  ...mapScreens,
  ...measureScreens,
  ...itemsScreens,
  ...findScreens,
  ...communityScreens,
  ...accountScreens,
];

const THEME: Theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.white},
};

export function Navigation() {
  const hasSeenIntro = useAtomValue(hasSeenIntroAtom);
  const {navigationRef, onReady} = useIncomingLinks();

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={onReady}
      theme={THEME}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        initialRouteName={hasSeenIntro ? 'Map' : 'Intro'}
        screenOptions={{headerShown: false}}>
        {SCREENS.map(({name, component, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
      <AccountPrompts />
      <CityListPrefetcher />
    </NavigationContainer>
  );
}
