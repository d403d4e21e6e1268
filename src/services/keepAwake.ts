import type {Unsubscribe} from './subscription';

export interface KeepAwakeService {
  /** Keeps the screen on until every caller has called its release function. */
  acquire(): Unsubscribe;
}
