import { describeRegionEntry, formatLocation, formatLocationWithCountry } from '@/presenters/site';
import { buildRegion } from '@/test/fixtures/builders';
import { findBundledSnapshot, resolveBundledQuery } from '@/test/fixtures/bundledSearch';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';

describe('formatLocation', () => {
  it('formats a town with its division', () => {
    expect(formatLocation(buildRegion(), buildLocalizer({ language: 'es' }))).toBe('Vila Teste, Bahía');
  });

  it.each([
    [{ language: 'en' }, '24.90° S, 141.20° E · 337 km from Winton, Queensland'],
    [{ language: 'pt' }, '24,90° S, 141,20° L · a 337 km de Winton, Queensland'],
    [{ unitSystem: 'us' }, '24.90° S, 141.20° E · 209 mi from Winton, Queensland'],
  ] as const)('formats a point with its nearest town for %j', async (settings, expected) => {
    const point = await findBundledSnapshot('AU', '-24.9, 141.2');

    expect(normalizeSpaces(formatLocation(point, buildLocalizer(settings)))).toBe(expected);
  });

  it('omits a distance that rounds to zero', async () => {
    const point = await findBundledSnapshot('US', '30.31, -104.02');

    expect(normalizeSpaces(formatLocation(point, buildLocalizer()))).toBe(
      '30.31° N, 104.02° W · at Marfa, Texas',
    );
  });
});

describe('formatLocationWithCountry', () => {
  it('appends the translated country', () => {
    expect(formatLocationWithCountry(buildRegion(), buildLocalizer({ language: 'pt' }))).toBe(
      'Vila Teste, Bahia, Brasil',
    );
  });
});

describe('describeRegionEntry', () => {
  it('describes the 15 towns named Emiliano Zapata in Chiapas differently', async () => {
    const { matches } = await resolveBundledQuery('MX', 'Emiliano Zapata, Chiapas');

    const descriptions = matches
      .map((entry) => describeRegionEntry(entry, buildLocalizer()))
      .filter(({ title }) => title === 'Emiliano Zapata')
      .map(({ description }) => description);

    expect(new Set(descriptions).size).toBe(15);
  });
});
