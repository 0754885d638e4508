import { describeClimate } from '@/presenters/designPoint';
import type { Detail } from '@/presenters/detail';
import { buildProject, buildRegion } from '@/test/fixtures/builders';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';

const localizer = buildLocalizer();

function listValues(details: Detail[]): string[] {
  return details.map(({ value }) => normalizeSpaces(value));
}

describe('describeClimate', () => {
  it('states PSH and ET0 for a demand that is not a crop', () => {
    expect(listValues(describeClimate(buildProject().result, localizer))).toEqual(['4.00 h', '5.00 mm/day']);
  });

  it('returns "No data" when the region has no ET0', () => {
    const { result } = buildProject({ region: buildRegion({ et0: [] }) });

    expect(listValues(describeClimate(result, localizer))).toContain('No data');
  });

  it('shows an ET0 of 0 as a number', () => {
    const { result } = buildProject({ region: buildRegion({ et0MmDay: 0 }) });

    expect(listValues(describeClimate(result, localizer))).toContain('0.00 mm/day');
  });
});
