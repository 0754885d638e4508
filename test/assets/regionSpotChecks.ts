import type { CountryCode } from '@/types/region';

type SpotCheck = {
  name: string;
  countryCode: CountryCode;
  lat: number;
  lon: number;
  psh: number[];
  et0: number[];
};

/**
 * `psh` is NASA POWER's ALLSKY_SFC_SW_DWN climatology for 2001–2020. `et0` comes from a separate
 * implementation of the FAO-56 method in docs/data.md, run on the same inputs as the asset.
 */
export const REGION_SPOT_CHECKS: SpotCheck[] = [
  {
    name: 'Petrolina',
    countryCode: 'BR',
    lat: -9.4,
    lon: -40.5,
    psh: [6.37, 6.09, 5.94, 5.47, 4.88, 4.69, 4.93, 5.78, 6.56, 6.78, 6.64, 6.41],
    et0: [6.75, 6.11, 5.95, 5.75, 5.76, 5.56, 5.83, 6.83, 8.12, 8.61, 7.96, 7.31],
  },
  {
    name: 'Longreach',
    countryCode: 'AU',
    lat: -23.44,
    lon: 144.25,
    psh: [7.35, 7.11, 6.44, 5.61, 4.55, 4.01, 4.39, 5.39, 6.34, 7.35, 7.68, 7.64],
    et0: [8.68, 8.04, 7.3, 6.21, 4.63, 3.63, 3.87, 5.09, 6.85, 8.79, 9.41, 9.46],
  },
  {
    name: 'Pergamino',
    countryCode: 'AR',
    lat: -33.89,
    lon: -60.57,
    psh: [7.21, 6.26, 5.24, 3.87, 2.83, 2.37, 2.58, 3.49, 4.64, 5.66, 6.84, 7.33],
    et0: [6.27, 5.22, 4.13, 2.74, 1.76, 1.36, 1.41, 2.09, 3.05, 4.01, 5.43, 6.2],
  },
  {
    name: 'Ayacucho',
    countryCode: 'PE',
    lat: -13.16,
    lon: -74.22,
    psh: [5.72, 5.27, 5.17, 5.4, 5.57, 5.39, 5.54, 5.95, 5.97, 6.27, 6.62, 5.81],
    et0: [3.59, 3.28, 3.12, 3.13, 3.08, 2.91, 3.01, 3.45, 3.7, 4.0, 4.24, 3.74],
  },
  {
    name: 'Hermosillo',
    countryCode: 'MX',
    lat: 29.09,
    lon: -110.97,
    psh: [4.0, 4.88, 6.31, 7.54, 8.29, 8.13, 6.94, 6.65, 5.96, 5.31, 4.25, 3.68],
    et0: [3.53, 4.18, 5.66, 7.21, 8.42, 9.37, 7.29, 6.43, 5.98, 5.43, 4.31, 3.39],
  },
  {
    name: 'Lubbock',
    countryCode: 'US',
    lat: 33.58,
    lon: -101.86,
    psh: [3.34, 4.1, 5.33, 6.55, 7.0, 7.6, 7.24, 6.66, 5.45, 4.44, 3.52, 2.95],
    et0: [2.12, 2.78, 4.25, 6.11, 6.96, 7.91, 7.69, 7.01, 5.49, 4.28, 2.93, 2.08],
  },
];
