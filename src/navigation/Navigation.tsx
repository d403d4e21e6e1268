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

import type {RouteName, RouteParams} from './routeParams';
import {SCREENS} from './screenTable';
import {useIncomingLinks} from './useIncomingLinks';

const Stack = createNativeStackNavigator<RouteParams>();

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
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as RouteName}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
      <AccountPrompts />
      <CityListPrefetcher />
    </NavigationContainer>
  );
}
