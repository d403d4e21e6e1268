import {DeliveryScreen} from '@/screens/DeliveryScreen';
import {ItemDetailScreen} from '@/screens/ItemDetailScreen';
import {MyItemsScreen} from '@/screens/MyItemsScreen';
import {ShareScreen} from '@/screens/ShareScreen';
import {SubmitScreen} from '@/screens/SubmitScreen';

import type {ScreenDefinition} from '../screenDefinition';

export const itemsScreens: ScreenDefinition[] = [
  {name: 'MyItems', component: MyItemsScreen},
  {name: 'ItemDetail', component: ItemDetailScreen},
  {name: 'Share', component: ShareScreen},
  {name: 'Submit', component: SubmitScreen},
  {name: 'Delivery', component: DeliveryScreen},
];
