import { NUMBER_FIELDS } from '@/constants/numberFields';
import { PIPE_SERIES } from '@/constants/pipes';
import { isWithinRange } from '@/domain/math/ranges';

const PIPE_SIZES = PIPE_SERIES.flatMap((series) => series.sizes);

describe('PIPE_SERIES', () => {
  it('gives every size a unique id', () => {
    expect(new Set(PIPE_SIZES.map(({ id }) => id)).size).toBe(PIPE_SIZES.length);
  });

  it.each(PIPE_SERIES)('lists the bores of $id in ascending order', ({ sizes }) => {
    const boresMm = sizes.map((size) => size.innerDiameterMm);

    expect(boresMm).toEqual([...boresMm].sort((first, second) => first - second));
  });

  it('has only bores that the diameter field accepts', () => {
    expect(
      PIPE_SIZES.filter((size) => !isWithinRange(size.innerDiameterMm, NUMBER_FIELDS.pipeDiameterMm.range)),
    ).toEqual([]);
  });

  it.each([
    ['pe100Sdr11', 11],
    ['pe100Sdr13', 13.6],
    ['pe100Sdr17', 17],
    ['pe100Sdr21', 21],
  ])('gives %s a wall of 1/%d of the outer diameter', (seriesId, dimensionRatio) => {
    const wallErrorsMm = PIPE_SIZES.filter((size) => size.seriesId === seriesId).map(
      ({ nominalSize, innerDiameterMm }) =>
        Math.abs((nominalSize - innerDiameterMm) / 2 - nominalSize / dimensionRatio),
    );

    // The dimension ratio is nominal, and ISO 4427 rounds each wall up.
    expect(Math.max(...wallErrorsMm)).toBeLessThan(0.2);
  });
});
