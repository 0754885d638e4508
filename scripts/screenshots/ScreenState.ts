import type { AppPage } from '../browser/AppPage';

export type ScreenState = {
  /** The route and the dev entry's parameters. The default is `/`. */
  url?: string;
  prepare?: (app: AppPage) => Promise<void>;
  /** Also captures the whole scrolled content. */
  hasFullCapture?: boolean;
};
