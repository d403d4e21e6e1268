import type {Subscribe} from './subscription';

export interface LinksService {
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs that arrive while the app runs. */
  subscribe: Subscribe<string>;
  /** Opens a `tel:`, `mailto:` or `https:` URL; false when no app handles it. */
  openUrl(url: string): Promise<boolean>;
}
