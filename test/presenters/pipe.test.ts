import { PIPE_SERIES } from '@/constants/pipes';
import { formatPipeSpecification, formatPipeSeries, formatRatedPipeSize } from '@/presenters/pipe';
import { buildProjectInput } from '@/test/fixtures/builders';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';

const PIPE_SIZES = PIPE_SERIES.flatMap(({ sizes }) => sizes);

function getById<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`No item has id ${id}`);
  return item;
}

describe('formatRatedPipeSize', () => {
  it.each([
    ['pvcMetric-32', 'metric', '32 mm, 7.5 bar'],
    ['pvcSchedule40-0.5', 'us', '½ in, 600 psi'],
    ['pvcSchedule40-0.75', 'us', '¾ in, 480 psi'],
    ['pvcSchedule40-1.25', 'us', '1¼ in, 370 psi'],
    ['pvcSchedule40-2', 'metric', '2 in, 19.3 bar'],
  ] as const)('gives the trade name of %s with its rating in %s units', (id, unitSystem, expected) => {
    const text = formatRatedPipeSize(getById(PIPE_SIZES, id), buildLocalizer({ unitSystem }));

    expect(normalizeSpaces(text)).toBe(expected);
  });

  it('gives no rating for steel', () => {
    const text = formatRatedPipeSize(getById(PIPE_SIZES, 'steelSchedule40-2.5'), buildLocalizer());

    expect(normalizeSpaces(text)).toBe('2½ in');
  });
});

describe('formatPipeSeries', () => {
  it('includes a rating that all sizes share', () => {
    expect(formatPipeSeries(getById(PIPE_SERIES, 'pe100Sdr17'), buildLocalizer())).toMatch(/10\sbar/);
  });

  it('omits a rating that varies with the size', () => {
    expect(formatPipeSeries(getById(PIPE_SERIES, 'pvcSchedule40'), buildLocalizer())).not.toContain('bar');
  });
});

describe('formatPipeSpecification', () => {
  it.each([
    ['pe100Sdr11-50', 'PE100 SDR 11, 50 mm, 16 bar'],
    [null, 'Poly (HDPE), 40.8 mm inside'],
  ])('describes pipeSizeId %s as %s', (pipeSizeId, expected) => {
    const text = formatPipeSpecification(
      buildProjectInput({ pipeMaterial: 'hdpe', pipeSizeId, pipeDiameterMm: 40.8 }),
      buildLocalizer(),
    );

    expect(normalizeSpaces(text)).toBe(expected);
  });
});
