import {
  findPipeSize,
  getPipeRatingBar,
  listPipeSeries,
  type PipeSelection,
} from '@/domain/hydraulics/pipeCatalog';

function listSeriesIds(selection: Partial<PipeSelection>): string[] {
  return listPipeSeries({ pipeMaterial: 'pvc', pipeSizeId: null, countryCode: 'BR', ...selection }).map(
    ({ id }) => id,
  );
}

describe('findPipeSize', () => {
  it('returns the 40.8 mm bore of 50 mm PE100 SDR 11', () => {
    expect(findPipeSize('pe100Sdr11-50')?.innerDiameterMm).toBe(40.8);
  });

  it.each([null, 'pvcMetric-33'])('returns null for the id %p', (pipeSizeId) => {
    expect(findPipeSize(pipeSizeId)).toBeNull();
  });
});

describe('getPipeRatingBar', () => {
  it('returns the rating of the selected size', () => {
    expect(getPipeRatingBar({ pipeMaterial: 'pvc', pipeSizeId: 'pvcMetric-32' })).toBe(7.5);
  });

  it.each([
    ['pvc', 6],
    ['hdpe', 6.9],
  ] as const)('assumes for a typed %s bore the lowest listed rating, %d bar', (pipeMaterial, expected) => {
    expect(getPipeRatingBar({ pipeMaterial, pipeSizeId: null })).toBe(expected);
  });

  it('returns null for steel', () => {
    expect(getPipeRatingBar({ pipeMaterial: 'steel', pipeSizeId: null })).toBeNull();
  });
});

describe('listPipeSeries', () => {
  it.each([
    ['BR', 'pvcMetric'],
    ['CL', 'pvcPn10'],
    ['AU', 'pvcPn10'],
    ['MX', 'pvcSchedule40'],
    ['US', 'pvcSchedule40'],
  ] as const)('starts in %s with %s', (countryCode, expected) => {
    expect(listSeriesIds({ countryCode })[0]).toBe(expected);
  });

  it('lists the inch series last in a metric country', () => {
    expect(listSeriesIds({ countryCode: 'CL' }).at(-1)).toBe('pvcSchedule40');
  });

  it("starts with the selected size's series in any country", () => {
    expect(listSeriesIds({ pipeMaterial: 'hdpe', pipeSizeId: 'pe100Sdr17-40', countryCode: 'PE' })[0]).toBe(
      'pe100Sdr17',
    );
  });

  it.each([
    ['AU', true],
    ['US', false],
  ] as const)('includes ruralPoly in %s: %p', (countryCode, expected) => {
    expect(listSeriesIds({ pipeMaterial: 'hdpe', countryCode }).includes('ruralPoly')).toBe(expected);
  });

  it('lists inch steel in a metric country', () => {
    expect(listSeriesIds({ pipeMaterial: 'steel', countryCode: 'BR' })).toEqual(['steelSchedule40']);
  });
});
