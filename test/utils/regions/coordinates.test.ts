import * as fc from 'fast-check';

import { findBundledSnapshot, loadBundledIndex, resolveBundledQuery } from '@/test/fixtures/bundledSearch';
import type { CountryCode } from '@/types/region';
import { resolveRegionQuery, searchRegions } from '@/utils/regionSearch';

async function listPoints(countryCode: CountryCode, query: string): Promise<number[][]> {
  const { matches } = await resolveBundledQuery(countryCode, query);
  return matches.map(({ region }) => [region.lat, region.lon]);
}

describe('typed coordinates', () => {
  it.each([
    '-24.9, 141.2',
    '-24.9,141.2',
    '\u200E−24.9\u00A0+141.2\n',
    '(-24.9; 141.2)',
    '24.9 141.2',
    '24.9 S 141.2 E',
    '24.90° S, 141.20° E',
    's24.9e141.2',
    '24,9 S 141,2 L',
    '141.2 E 24.9 S',
    '24.9 south - 141.2 east',
    'Long: 141.2 Lat: -24.9',
    "S 24° 54.000' E 141° 12.000'",
    '24 54 141 12',
  ])('parses %j in Australia as -24.9, 141.2', async (query) => {
    expect(await listPoints('AU', query)).toEqual([[-24.9, 141.2]]);
  });

  it.each([
    '-9,39 -40,50',
    '-9,39,-40,50',
    '9,39,40,50',
    '-9.39-40.5',
    '-9,39 e -40,5',
    '9,39 Sul 40,5 Oeste',
  ])('parses %j in Brazil as -9.39, -40.5', async (query) => {
    expect(await listPoints('BR', query)).toEqual([[-9.39, -40.5]]);
  });

  it.each([
    `9°23'39.5"S 40°30'10.8"W`,
    '9°23′39.5″S, 40°30′10.8″W',
    '09º 23’ 39,5” S 040º 30’ 10,8” O',
    "9o23'39.5''S 40o30'10.8''W",
    `9 deg 23' 39.50" S, 40 deg 30' 10.80" W`,
    '-9 23 39.5 -40 30 10.8',
    '9:23:39.5S 40:30:10.8W',
  ])('parses the minutes and seconds of %j', async (query) => {
    expect(await listPoints('BR', query)).toEqual([[-9.39431, -40.503]]);
  });

  it('keeps the sign of a latitude of zero degrees and some minutes', async () => {
    expect(await listPoints('EC', "-0°15' -78°30'")).toEqual([[-0.25, -78.5]]);
  });

  it.each([
    ['one coordinate', '-9.39'],
    ['one coordinate with a decimal comma', '-9,39'],
    ['one coordinate with minutes', '9° 39.5'],
    ['three numbers', '-9.39, -40.5, 380'],
    ['60 minutes', "9°60'S 40°30'W"],
    ['a sign that contradicts its hemisphere', '-9.39 N 40.5 W'],
    ['two latitudes', '9.39 S 40.5 S'],
    ['thousands separators', '-9.394.306 -40.503.000'],
    ['a name before the pair', 'Petrolina -9.39, -40.5'],
    ['UTM', '24L 335000 8961000'],
  ])('returns invalidCoordinates for %s', async (_defect, query) => {
    expect(await resolveBundledQuery('BR', query)).toEqual({ matches: [], notice: 'invalidCoordinates' });
  });

  it.each(['-93.9, -140.5', '-9.39, -405'])('returns coordinatesOutOfRange for %j', async (query) => {
    expect(await resolveBundledQuery('BR', query)).toEqual({ matches: [], notice: 'coordinatesOutOfRange' });
  });

  it('returns a match or a notice for any text', async () => {
    const regionIndex = await loadBundledIndex('EC');
    const unit = fc.constantFrom(...`0178 .,-°'"%|nsoe`, 'geo:', 'https://a.com/?q=');

    fc.assert(
      fc.property(fc.string({ unit }), (query) => {
        const { matches, notice } = resolveRegionQuery(regionIndex, { query, divisionId: null });
        expect(matches.length > 0 || notice !== null).toBe(true);
      }),
    );
  });
});

describe('a map link', () => {
  it.each([
    'https://www.google.com/maps/place/Marfa,+TX/@31,-105,8z/data=!3m1!8m2!3d30.3!4d-104.05!16z',
    "https://www.google.com/maps/place/30%C2%B018'00.0%22N+104%C2%B003'00.0%22W/@31,-105,8z",
    'https://www.google.com/maps/@30.3,-104.05,15z',
    'https://www.google.com/maps/search/30.3,+-104.05?entry=tts',
    'https://www.google.com/maps/search/?api=1&query=30.3%2C-104.05',
    'https://www.google.com/maps/dir/31.7,-106.4/30.3,-104.05/@31,-105,8z',
    'The well: maps.google.com?q=30.3,-104.05.',
    'https://maps.apple.com/?ll=30.3,-104.05&q=Dropped%20Pin',
    'https://maps.apple.com/place?coordinate=30.3,-104.05&name=Well',
    'https://www.openstreetmap.org/?mlat=30.3&mlon=-104.05#map=8/31/-105',
    'https://www.openstreetmap.org/#map=12/30.3/-104.05',
    'https://waze.com/ul?ll=30.3%2C-104.05&navigate=yes',
    'https://www.waze.com/live-map/directions?from=ll.31.7%2C-106.4&to=ll.30.3%2C-104.05',
    'https://www.bing.com/maps?cp=30.3~-104.05',
    'geo:30.3,-104.05;u=35',
    'geo:0,0?q=30.3,-104.05(Well)',
  ])('%s gives 30.3, -104.05', async (query) => {
    expect(await listPoints('US', query)).toEqual([[30.3, -104.05]]);
  });

  it.each([
    'https://maps.app.goo.gl/a1B2',
    'https://waze.com/ul/h9tdk',
    'https://www.google.com/maps/dir/31.7,-106.4/Marfa/@31,-105,8z',
    'https://maps.apple.com/?q=Marfa%2',
    'geo:0,0?q=Marfa',
  ])('%s gives linkWithoutCoordinates', async (query) => {
    expect(await resolveBundledQuery('US', query)).toEqual({ matches: [], notice: 'linkWithoutCoordinates' });
  });

  it('keeps an unsigned latitude north', async () => {
    expect(await listPoints('BR', 'geo:2.8,-60.7')).toEqual([[2.8, -60.7]]);
  });
});

describe('the country of a point', () => {
  it('lists both signs of a latitude when both are in the country', async () => {
    expect(await resolveBundledQuery('BR', '2.8 60.7')).toMatchObject({
      matches: [{ region: { lat: 2.8 } }, { region: { lat: -2.8 } }],
      notice: 'ambiguousSigns',
    });
  });

  it('returns swappedAxes with the point when the longitude is first', async () => {
    expect(await resolveBundledQuery('BR', '-40.5, -9.39')).toMatchObject({
      matches: [{ region: { lat: -9.39, lon: -40.5 } }],
      notice: 'swappedAxes',
    });
  });

  it.each([
    ['Birdsville', 'BR', '25.9 139.35'],
    ['Madrid', 'BR', '40.4, -3.7'],
    ['Reykjavík', 'US', '64.1, -21.9'],
    ['the sea 200 km west of Perth', 'AU', '-31.95, 113.6'],
  ] as const)('returns outsideCountry for %s in %s', async (_name, countryCode, query) => {
    expect(await resolveBundledQuery(countryCode, query)).toEqual({ matches: [], notice: 'outsideCountry' });
  });

  it('returns latitudeLimit just north of 60° in Alaska, although a town is within 150 km', async () => {
    expect(await resolveBundledQuery('US', '60.1, -151.6')).toEqual({ matches: [], notice: 'latitudeLimit' });
  });

  it('ignores divisionId', async () => {
    const regionIndex = await loadBundledIndex('AU');

    expect(searchRegions(regionIndex, { query: '-24.9, 141.2', divisionId: 'AU.06' })).toHaveLength(1);
  });
});

describe('the snapshot of a point', () => {
  it('has its own position, no division, and its nearest town', async () => {
    expect(await findBundledSnapshot('AU', '-24.9, 141.2')).toMatchObject({
      lat: -24.9,
      lon: 141.2,
      divisionId: null,
      divisionName: null,
      nearestTown: { name: { en: 'Winton' }, distanceKm: expect.closeTo(337, 0) },
    });
  });

  it('has a lowest PSH of 3.94 at Birdsville, from a land point', async () => {
    const { psh } = await findBundledSnapshot('AU', '25.9 139.35');

    expect(Math.min(...psh)).toBe(3.94);
  });

  it('has the climate of the nearest town in its solar cell', async () => {
    const { psh, et0, monthlyTemperatureC } = await findBundledSnapshot('PE', 'Ticllos');

    expect(await findBundledSnapshot('PE', '-10.25, -77.19')).toMatchObject({
      psh,
      et0,
      monthlyTemperatureC,
    });
  });

  it('has the PSH of its own solar cell when the nearest town is in the next one', async () => {
    const alpine = await findBundledSnapshot('US', 'Alpine TX');

    const point = await findBundledSnapshot('US', '30.31, -103.99');

    expect(point).toMatchObject({ psh: alpine.psh, nearestTown: { name: { en: 'Marfa' } } });
  });

  it('has the climate of the nearest town when its cell has no town or land point', async () => {
    const keyWest = await findBundledSnapshot('US', 'Key West FL');

    expect(await findBundledSnapshot('US', '24.63, -82.87')).toMatchObject({ et0: keyWest.et0 });
  });
});
