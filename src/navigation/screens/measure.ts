import {ItemFormScreen} from '@/screens/ItemFormScreen';
import {MeasureParcelScreen} from '@/screens/MeasureParcelScreen';
import {MeasurePointScreen} from '@/screens/MeasurePointScreen';

import type {ScreenDefinition} from '../screenDefinition';

export const measureScreens: ScreenDefinition[] = [
  {name: 'MeasurePoint', component: MeasurePointScreen},
  {name: 'MeasureParcel', component: MeasureParcelScreen},
  {name: 'ItemForm', component: ItemFormScreen},
];
