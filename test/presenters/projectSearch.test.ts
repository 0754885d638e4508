import { buildProjectIndex, searchProjects } from '@/presenters/projectSearch';
import { buildRegion } from '@/test/fixtures/builders';
import { buildLocalizer } from '@/test/i18n/buildLocalizer';
import type { ProjectSummary } from '@/types/project';
import type { CountryCode } from '@/types/region';
import type { Language } from '@/types/settings';

function buildSummary(name: string, town: string, countryCode: CountryCode): ProjectSummary {
  return {
    id: name,
    name,
    countryCode,
    location: buildRegion({ countryCode, name: { en: town, es: town, pt: town } }),
    demandMethod: 'direct',
    firstAnimalType: null,
    arrayWp: 580,
    warnings: [],
    installationPlan: null,
    panelWp: 400,
    updatedAt: '2026-03-14T12:00:00.000Z',
  };
}

const SUMMARIES = [
  buildSummary('Poço São João', 'Petrolina', 'BR'),
  buildSummary('North well', 'Lubbock', 'US'),
  buildSummary('Barn well (copy)', 'Fort Worth', 'US'),
];

function searchNames(query: string, language: Language = 'en'): string[] {
  const projectIndex = buildProjectIndex(SUMMARIES, buildLocalizer({ language }));
  return searchProjects(projectIndex, query).map(({ name }) => name);
}

describe('searchProjects', () => {
  it.each(['', '  '])('returns every project in order for the query %j', (query) => {
    expect(searchNames(query)).toEqual(['Poço São João', 'North well', 'Barn well (copy)']);
  });

  it('ignores case and accents', () => {
    expect(searchNames('POCO sao')).toEqual(['Poço São João']);
  });

  it('matches a part of the town', () => {
    expect(searchNames('lubb')).toEqual(['North well']);
  });

  it('matches the country in the current language', () => {
    expect(searchNames('estados unidos', 'es')).toEqual(['North well', 'Barn well (copy)']);
  });

  it('matches words in any order across the name and the town', () => {
    expect(searchNames('worth well')).toEqual(['Barn well (copy)']);
  });

  it('requires every word', () => {
    expect(searchNames('well petrolina')).toEqual([]);
  });

  it('accepts an unbalanced bracket', () => {
    expect(searchNames('(copy')).toEqual(['Barn well (copy)']);
  });
});
