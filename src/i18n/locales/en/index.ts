import {account, accountErrors} from './account';
import {common, commonErrors} from './common';
import {community, communityErrors} from './community';
import {delivery, deliveryErrors} from './delivery';
import {device, deviceErrors} from './device';
import {find, findErrors} from './find';
import {items} from './items';
import {map, mapErrors} from './map';
import {measure, measureErrors} from './measure';

export const en = {
  common,
  map,
  measure,
  account,
  items,
  delivery,
  find,
  community,
  device,
  errors: {
    ...commonErrors,
    ...mapErrors,
    ...measureErrors,
    ...accountErrors,
    ...deliveryErrors,
    ...findErrors,
    ...communityErrors,
    ...deviceErrors,
  },
};
