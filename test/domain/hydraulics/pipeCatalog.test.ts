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
  it('returns the rating of the chosen size', () => {
    expect(getPipeRatingBar({ pipeMaterial: 'pvc', pipeSizeId: 'pvcMetric-32' })).toBe(7.5);
  });

  it.each(['pvc', 'hdpe'] as const)('assumes 10 bar for a typed %s bore', (pipeMaterial) => {
    expect(getPipeRatingBar({ pipeMaterial, pipeSizeId: null })).toBe(10);
  });

  it('returns null for steel', () => {
    expect(getPipeRatingBar({ pipeMaterial: 'steel', pipeSizeId: null })).toBeNull();
  });
});

describe('listPipeSeries', () => {
  it.each(['AR', 'AU', 'BR', 'CL', 'PY', 'UY'] as const)(
    'starts with the metric series in %s',
    (countryCode) => {
      expect(listSeriesIds({ countryCode })).toEqual(['pvcMetric', 'pvcSchedule40']);
    },
  );

  it.each(['MX', 'PE', 'US'] as const)('starts with the inch series in %s', (countryCode) => {
    expect(listSeriesIds({ countryCode })).toEqual(['pvcSchedule40', 'pvcMetric']);
  });

  it("starts with the chosen size's series in any country", () => {
    expect(listSeriesIds({ pipeMaterial: 'hdpe', pipeSizeId: 'pe100Sdr17-40', countryCode: 'PE' })).toEqual([
      'pe100Sdr17',
      'pe100Sdr11',
      'polySidr',
    ]);
  });

  it('lists inch steel in a metric country', () => {
    expect(listSeriesIds({ pipeMaterial: 'steel', countryCode: 'BR' })).toEqual(['steelSchedule40']);
  });
});
