import type { Localizer } from '@/i18n/localizer';
import type { RegionIndex } from '@/utils/regions/regionIndex';
import type { RegionNotice } from '@/utils/regionSearch';
import { formatCoordinates } from './site';

/** The text of `notice`. Its examples are the name and the coordinates of the country's largest town. */
export function describeRegionNotice(
  notice: RegionNotice,
  { countryCode, towns }: RegionIndex,
  localizer: Localizer,
): { title: string; message: string } {
  const { t, language } = localizer;
  const { region } = towns[0];
  const values = {
    country: t(`countries.${countryCode}`),
    town: region.name[language],
    // The example omits the degree symbol, which a phone keyboard's first layout lacks.
    coordinates: formatCoordinates(region, localizer).replaceAll('°', ''),
  };
  return { title: t(`region.${notice}.title`, values), message: t(`region.${notice}.message`, values) };
}
