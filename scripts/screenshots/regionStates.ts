import type { CountryCode } from '@/types/region';
import type { AppPage } from '../browser/AppPage';
import type { ScreenState } from './ScreenState';

const OUTBACK_COORDINATES = '24.9 S, 141.2 E';

async function typeQuery(app: AppPage, countryCode: CountryCode, query: string): Promise<void> {
  await app.openRegionSearch(countryCode);
  await app.typeText(app.t('region.search'), query);
}

function buildQueryState(countryCode: CountryCode, query: string): ScreenState {
  return { prepare: (app) => typeQuery(app, countryCode, query) };
}

async function selectPoint(app: AppPage): Promise<void> {
  await typeQuery(app, 'AU', OUTBACK_COORDINATES);
  await app.page.getByRole('button', { name: /Queensland/ }).tap();
}

async function selectUsTown(app: AppPage): Promise<void> {
  await typeQuery(app, 'US', 'Marfa');
  await app.pressControl('Marfa');
}

/** The states of Region for duplicate names, coordinates and links, and the states of Site that follow. */
export const REGION_STATES: Record<string, ScreenState> = {
  'region-duplicate-names': buildQueryState('MX', 'Emiliano Zapata Chis'),
  'region-point': buildQueryState('AU', OUTBACK_COORDINATES),
  'region-two-points': buildQueryState('BR', '2.8 60.7'),
  'region-swapped-axes': buildQueryState('AU', '141.2, -24.9'),
  'region-outside-country': buildQueryState('BR', '25.9 139.35'),
  'region-invalid-coordinates': buildQueryState('BR', '-9,39'),
  'region-out-of-range': buildQueryState('BR', '-93.9 -405'),
  'region-short-link': buildQueryState('BR', 'https://maps.app.goo.gl/abc123'),
  'region-long-query': buildQueryState('BR', 'poço '.repeat(30)),
  'region-alaska': buildQueryState('US', '64.84, -147.72'),
  'region-alaska-with-matches': buildQueryState('US', 'Anchorage'),
  'site-point': { prepare: selectPoint },
  'site-us-units-offer': { prepare: selectUsTown },
  'site-us-units': {
    async prepare(app) {
      await selectUsTown(app);
      await app.pressControl(app.t('site.useUsUnits'));
    },
  },
};
