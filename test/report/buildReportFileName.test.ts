import * as fc from 'fast-check';
import { buildReportFileName } from '@/report/buildReportFileName';
import { MARKUP_NAME, nameArbitrary } from './fixtures';

fc.configureGlobal({ seed: 20_260_314, numRuns: 500 });

const DATE = new Date(2026, 2, 4, 12);
const BASE_NAME = 'SolarPump_Well-A_2026-03-04';

describe('buildReportFileName', () => {
  it('joins the prefix, the name and the zero-padded date', () => {
    expect(buildReportFileName('Well A', DATE, [])).toBe('SolarPump_Well-A_2026-03-04.pdf');
  });

  it.each([
    ['Poço São João', 'Poco-Sao-Joao'],
    ['Cañada Güemes'.normalize('NFD'), 'Canada-Guemes'],
    ['Well  #2 -_- north', 'Well-2-north'],
    ['  (Well A)  ', 'Well-A'],
    ['../../notes.txt', 'notes-txt'],
    ['Well💧A', 'Well-A'],
    [MARKUP_NAME, 'b-Poco-Sao-Joao-3-4-b'],
  ])('converts %j to %s', (name, expected) => {
    expect(buildReportFileName(name, DATE, [])).toBe(`SolarPump_${expected}_2026-03-04.pdf`);
  });

  it.each(['💧🐄☀️', '井戸', '---', ''])('falls back to Project for %j', (name) => {
    expect(buildReportFileName(name, DATE, [])).toBe('SolarPump_Project_2026-03-04.pdf');
  });

  it('uses the local date when the UTC date differs', () => {
    // Jest cannot change the time zone of a running process, so the local day is stubbed: 22:30 at UTC−3.
    const date = new Date('2026-03-15T01:30:00Z');
    jest.spyOn(Date.prototype, 'getDate').mockReturnValue(14);

    const fileName = buildReportFileName('Well A', date, []);
    jest.restoreAllMocks();

    expect(fileName).toBe('SolarPump_Well-A_2026-03-14.pdf');
  });

  it.each([
    [[''], '-2'],
    [['', '-2'], '-3'],
    [['', '-3'], '-2'],
    [['-2'], ''],
  ])('appends the lowest unused suffix when %j exist', (existingSuffixes, expectedSuffix) => {
    const existingFileNames = existingSuffixes.map((suffix) => `${BASE_NAME}${suffix}.pdf`);

    expect(buildReportFileName('Well A', DATE, existingFileNames)).toBe(`${BASE_NAME}${expectedSuffix}.pdf`);
  });

  it('treats a name that differs only in case as a collision', () => {
    expect(buildReportFileName('Well A', DATE, ['SolarPump_WELL-a_2026-03-04.pdf'])).toBe(
      `${BASE_NAME}-2.pdf`,
    );
  });

  it('ignores the file of another date', () => {
    expect(buildReportFileName('Well A', DATE, ['SolarPump_Well-A_2026-03-03.pdf'])).toBe(`${BASE_NAME}.pdf`);
  });

  it('gives any name a safe file name', () => {
    fc.assert(
      fc.property(nameArbitrary, (name) => {
        expect(buildReportFileName(name, DATE, [])).toMatch(
          /^SolarPump_[A-Za-z0-9]+(-[A-Za-z0-9]+)*_2026-03-04\.pdf$/,
        );
      }),
    );
  });
});
