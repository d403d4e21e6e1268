import type {Subscribe} from './subscription';

export interface AppStateService {
  isForeground(): boolean;
  /** Reports changes of `isForeground`. */
  subscribe: Subscribe<boolean>;
}
