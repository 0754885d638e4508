import { migrateDraft } from '@/services/device/migrations/migrateDraft';
import { storedDraftSchema } from '@/services/device/schemas/draft';
import { DRAFT_V1_JSON } from '@/test/fixtures/schemaV1';

function migrateValues(overrides: { site?: object; hydraulics?: object } = {}) {
  const draft = JSON.parse(DRAFT_V1_JSON);
  Object.assign(draft.values.site, overrides.site);
  Object.assign(draft.values.hydraulics, overrides.hydraulics);
  return storedDraftSchema.parse(migrateDraft(draft)).values;
}

it('keeps the text of an unselected method', () => {
  expect(migrateValues().demands[0].crop).toMatchObject({
    activeMonths: [1, 2],
    cropAreaHa: { text: '2', unitSymbol: 'ha' },
  });
});

it('adds a fixed design month to the activeMonths of the crop', () => {
  expect(
    migrateValues({ site: { designMonthMode: 'fixed', designMonth: 9 } }).demands[0].crop.activeMonths,
  ).toEqual([1, 2, 9]);
});

it('selects m³/h for a typed yield, which was its displayed unit', () => {
  expect(migrateValues().hydraulics.wellYieldM3h).toMatchObject({ text: '2.5', unitSymbol: 'm3PerHour' });
});

it('empties the yield of a surface source, which version 1 ignored', () => {
  expect(migrateValues({ hydraulics: { sourceType: 'surface' } }).hydraulics.wellYieldM3h.text).toBe('');
});

it('marks only the entries at their default as automatic', () => {
  const { derate, storageDays } = migrateValues().hydraulics;

  expect([derate.isAutomatic, storageDays.isAutomatic]).toEqual([true, false]);
});
