import {CoordinateListScreen} from '@/screens/CoordinateListScreen';
import {DirectionsScreen} from '@/screens/DirectionsScreen';
import {FindScreen} from '@/screens/FindScreen';

import type {ScreenDefinition} from '../screenDefinition';

export const findScreens: ScreenDefinition[] = [
  {name: 'Find', component: FindScreen},
  {name: 'CoordinateList', component: CoordinateListScreen},
  {name: 'Directions', component: DirectionsScreen},
];
