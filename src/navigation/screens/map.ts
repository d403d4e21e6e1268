import {IntroScreen} from '@/screens/IntroScreen';
import {MapScreen} from '@/screens/MapScreen';

import type {ScreenDefinition} from '../screenDefinition';

export const mapScreens: ScreenDefinition[] = [
  {name: 'Map', component: MapScreen},
  {name: 'Intro', component: IntroScreen},
];
