import type {Subscribe} from './subscription';

export interface LocaleService {
  /** ISO 639 code of the device's preferred language, such as `ro` or `hu`. */
  getLanguageCode(): string;
  /** Reports changes of `getLanguageCode`. */
  subscribe: Subscribe<string>;
}
