import { buildProjectInput, buildRegion } from '@/test/fixtures/builders';
import type { DemandValues, LivestockLineValues } from '@/types/draft';
import type { ProjectInput } from '@/types/project';
import { buildDraftSchemas } from '@/draft/draftSchema';
import { METRIC_POINT, US_POINT } from '@/test/utils/inputFormats';
import { buildDraft, buildEntry, type DraftOverrides } from './buildDraft';

const SCHEMAS = buildDraftSchemas(METRIC_POINT);

const DAIRY_LINE: LivestockLineValues = {
  id: 'line-1',
  animalType: 'dairy',
  headCount: buildEntry('50'),
  litresPerHead: buildEntry('100'),
};

const MAIZE_DEMAND: Partial<DemandValues> = {
  demandMethod: 'crop',
  cropType: 'maize',
  cropKc: buildEntry('1.2'),
  cropAreaHa: buildEntry('2,5'),
  irrigationMethod: 'furrow',
  irrigationMonths: [1, 2],
};

function parseInput(overrides: DraftOverrides, format = METRIC_POINT): ProjectInput {
  return buildDraftSchemas(format).draft.parse(buildDraft(overrides, format).values).input;
}

function listInvalidPaths(overrides: DraftOverrides): string[] {
  const { error } = SCHEMAS.draft.safeParse(buildDraft(overrides).values);
  return error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('the draft schema', () => {
  it('returns the input and the region', () => {
    expect(SCHEMAS.draft.parse(buildDraft().values)).toEqual({
      input: buildProjectInput(),
      region: buildRegion(),
    });
  });

  it('converts US units to metric', () => {
    const overrides = {
      demand: { directVolumeM3: buildEntry('2500') },
      hydraulics: { staticHeadM: buildEntry('235'), pipeDiameterMm: buildEntry('2') },
    };

    expect(parseInput(overrides, US_POINT)).toMatchObject({
      directVolumeM3: 9.46352946,
      staticHeadM: 71.628,
      pipeDiameterMm: 50.8,
    });
  });
});

describe('the site step', () => {
  it('trims the name', () => {
    expect(parseInput({ site: { name: '  Well B ' } }).name).toBe('Well B');
  });

  it.each(['x', '💧'])('accepts a name of 60 × %s', (character) => {
    expect(listInvalidPaths({ site: { name: character.repeat(60) } })).toEqual([]);
  });

  it.each(['', '   ', 'x'.repeat(61)])('rejects the name %j', (name) => {
    expect(listInvalidPaths({ site: { name } })).toEqual(['site.name']);
  });

  it.each(['countryCode', 'region'])('requires %s', (field) => {
    expect(listInvalidPaths({ site: { [field]: null } })).toEqual([`site.${field}`]);
  });
});

describe('the demand step', () => {
  it('ignores invalid text in the fields of another method', () => {
    expect(listInvalidPaths({ demand: { ...MAIZE_DEMAND, directVolumeM3: buildEntry('abc') } })).toEqual([]);
  });

  it('empties the fields of the other methods', () => {
    const input = parseInput({
      demand: { ...MAIZE_DEMAND, livestockLines: [DAIRY_LINE], demandMethod: 'direct' },
    });

    expect(input).toEqual(buildProjectInput());
  });

  it('parses livestock lines', () => {
    const input = parseInput({ demand: { demandMethod: 'livestock', livestockLines: [DAIRY_LINE] } });

    expect(input.livestockLines).toEqual([
      { id: 'line-1', animalType: 'dairy', headCount: 50, litresPerHead: 100 },
    ]);
  });

  it.each([
    [0, ['demand.livestockLines']],
    [30, []],
    [31, ['demand.livestockLines']],
  ])('checks %i livestock lines against the range 1 to 30', (lineCount, expectedPaths) => {
    const livestockLines = Array.from({ length: lineCount }, () => DAIRY_LINE);

    expect(listInvalidPaths({ demand: { demandMethod: 'livestock', livestockLines } })).toEqual(
      expectedPaths,
    );
  });

  it('reports a fractional headCount at its own line', () => {
    const livestockLines = [DAIRY_LINE, { ...DAIRY_LINE, headCount: buildEntry('2.5') }];

    expect(listInvalidPaths({ demand: { demandMethod: 'livestock', livestockLines } })).toEqual([
      'demand.livestockLines.1.headCount.text',
    ]);
  });

  it('parses a crop', () => {
    expect(parseInput({ demand: MAIZE_DEMAND })).toMatchObject({
      directVolumeM3: null,
      cropType: 'maize',
      cropKc: 1.2,
      cropAreaHa: 2.5,
      irrigationMethod: 'furrow',
      irrigationMonths: [1, 2],
    });
  });

  it('requires cropType', () => {
    expect(listInvalidPaths({ demand: { ...MAIZE_DEMAND, cropType: null } })).toEqual(['demand.cropType']);
  });

  it('requires an irrigation month', () => {
    expect(listInvalidPaths({ demand: { ...MAIZE_DEMAND, irrigationMonths: [] } })).toEqual([
      'demand.irrigationMonths',
    ]);
  });
});

describe('the hydraulics step', () => {
  it.each(['', '12abc', '1,500', '5001'])('rejects a pipe length of %j', (text) => {
    expect(listInvalidPaths({ hydraulics: { pipeLengthM: buildEntry(text) } })).toEqual([
      'hydraulics.pipeLengthM.text',
    ]);
  });

  it('reports invalid fields in screen order', () => {
    const hydraulics = {
      derate: buildEntry('1.2'),
      pipeDiameterMm: buildEntry('5'),
      staticHeadM: buildEntry(''),
    };

    expect(listInvalidPaths({ hydraulics })).toEqual([
      'hydraulics.staticHeadM.text',
      'hydraulics.pipeDiameterMm.text',
      'hydraulics.derate.text',
    ]);
  });

  it('returns null for a blank well yield', () => {
    expect(
      parseInput({ hydraulics: { wellYieldM3h: { text: ' ', originalValue: 2 } } }).wellYieldM3h,
    ).toBeNull();
  });

  it('rejects a well yield of 0', () => {
    expect(listInvalidPaths({ hydraulics: { wellYieldM3h: buildEntry('0') } })).toEqual([
      'hydraulics.wellYieldM3h.text',
    ]);
  });

  it.each(['2', 'abc'])('drops the well yield %j of a surface source', (text) => {
    const input = parseInput({ hydraulics: { sourceType: 'surface', wellYieldM3h: buildEntry(text) } });

    expect(input.wellYieldM3h).toBeNull();
  });
});

describe('the pipeDuty schema', () => {
  it('parses while the diameter is empty', () => {
    const { hydraulics } = buildDraft({ hydraulics: { pipeDiameterMm: buildEntry('') } }).values;

    expect(SCHEMAS.pipeDuty.parse(hydraulics)).toEqual({
      staticHeadM: 30,
      drawdownM: 0,
      outletHeadM: 0,
      pipeLengthM: 50,
      pipeMaterial: 'pvc',
      minorLossPct: 10,
    });
  });
});
