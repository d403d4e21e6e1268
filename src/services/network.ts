import type {AxiosAdapter} from 'axios';

import type {Subscribe} from './subscription';

export interface NetworkService {
  /** False only when the device is known to be offline. */
  isOnline(): boolean;
  /** Reports changes of `isOnline`. */
  subscribe: Subscribe<boolean>;
  /** The transport of every API request; pass it as the axios `adapter`. */
  httpAdapter: AxiosAdapter;
}
