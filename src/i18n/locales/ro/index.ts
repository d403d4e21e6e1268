import {account, accountErrors} from './account';
import {common, commonErrors} from './common';
import {community, communityErrors} from './community';
import {device, deviceErrors} from './device';
import {find, findErrors} from './find';
import {items, itemsErrors} from './items';
import {map, mapErrors} from './map';
import {measure, measureErrors} from './measure';

export const ro = {
  common,
  map,
  measure,
  account,
  items,
  find,
  community,
  device,
  errors: {
    ...commonErrors,
    ...mapErrors,
    ...measureErrors,
    ...accountErrors,
    ...itemsErrors,
    ...findErrors,
    ...communityErrors,
    ...deviceErrors,
  },
};
