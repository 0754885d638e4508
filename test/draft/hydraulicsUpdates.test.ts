import {
  changeOutletType,
  changePipeMaterial,
  changeSourceType,
  syncDemands,
  syncWellGeometry,
} from '@/draft/hydraulicsUpdates';
import { buildCropDemand, buildPeopleDemand } from '@/test/fixtures/builders';
import { METRIC_POINT } from '@/test/utils/inputFormats';
import { buildDraft, buildEntry, type DraftOverrides } from './buildDraft';

/** The pump is at 35 + 12 + 5 m, so the pipe is 52 + 100 + 7 m. */
const WELL_INPUT = {
  wellGeometry: { waterDepthM: 35, tankHeightM: 7, tankDistanceM: 100 },
  staticHeadM: 42,
  drawdownM: 12,
  pipeLengthM: 159,
};
const DRIP = [buildCropDemand()];
const SPRINKLER = [buildCropDemand({ irrigationMethod: 'sprinkler' })];

function buildValues(overrides: DraftOverrides = {}) {
  return buildDraft(overrides).values.hydraulics;
}

function selectEmitters(overrides?: DraftOverrides) {
  return changeOutletType(buildValues(overrides), { outletType: 'emitters', demands: DRIP }, METRIC_POINT);
}

describe('changeSourceType', () => {
  it('removes the drawdown and the submergence for a surface source', () => {
    const values = changeSourceType(buildValues({ input: WELL_INPUT }), 'surface', METRIC_POINT);

    expect([values.drawdownM.text, values.pipeLengthM.text]).toEqual(['0', '142']);
  });

  it('restores both on the return to borehole', () => {
    const surfaceValues = changeSourceType(buildValues({ input: WELL_INPUT }), 'surface', METRIC_POINT);

    const values = changeSourceType(surfaceValues, 'borehole', METRIC_POINT);

    expect([values.drawdownM.text, values.pipeLengthM.text]).toEqual(['12', '159']);
  });

  it('keeps a typed pipe length', () => {
    const values = buildValues({ input: WELL_INPUT, hydraulics: { pipeLengthM: buildEntry('180') } });

    expect(changeSourceType(values, 'surface', METRIC_POINT).pipeLengthM.text).toBe('180');
  });
});

describe('syncWellGeometry', () => {
  it('moves the pumping level and the pipe length with a typed drawdown', () => {
    const values = syncWellGeometry(
      buildValues({ input: WELL_INPUT, hydraulics: { drawdownM: buildEntry('20') } }),
      METRIC_POINT,
    );

    expect([values.well.pumpingDepthM.text, values.pipeLengthM.text]).toEqual(['55', '167']);
  });
});

describe('changePipeMaterial', () => {
  it('keeps a typed bore', () => {
    expect(
      changePipeMaterial(buildValues({ input: { pipeDiameterMm: 31 } }), 'hdpe', METRIC_POINT).pipeDiameterMm
        .text,
    ).toBe('31');
  });
});

describe('changeOutletType', () => {
  it.each([
    ['1.2', '1.2'],
    ['0', '2'],
  ])('maps a typed pressure of %s bar to %s bar for emitters', (text, expected) => {
    expect(selectEmitters({ hydraulics: { outletHeadM: buildEntry(text) } }).outletHeadM.text).toBe(expected);
  });

  it('resets the pressure for a tank', () => {
    expect(
      changeOutletType(selectEmitters(), { outletType: 'tank', demands: DRIP }, METRIC_POINT).outletHeadM
        .text,
    ).toBe('0');
  });
});

describe('syncDemands', () => {
  it('raises the default pressure to 3.5 bar when the crop changes to sprinklers', () => {
    expect(syncDemands(selectEmitters(), SPRINKLER, METRIC_POINT).outletHeadM.text).toBe('3.5');
  });

  it('replaces a typed drip pressure with 3.5 bar when the crop changes to sprinklers', () => {
    const values = { ...selectEmitters(), outletHeadM: buildEntry('1.2') };

    expect(syncDemands(values, SPRINKLER, METRIC_POINT).outletHeadM.text).toBe('3.5');
  });

  it('keeps a typed drip pressure while the method is drip', () => {
    const values = { ...selectEmitters(), outletHeadM: buildEntry('1.2') };

    expect(syncDemands(values, DRIP, METRIC_POINT).outletHeadM.text).toBe('1.2');
  });

  it('resets outletType and its pressure when another demand is added', () => {
    const values = syncDemands(selectEmitters(), [...DRIP, buildPeopleDemand(5)], METRIC_POINT);

    expect([values.outletType, values.outletHeadM.text]).toEqual(['tank', '0']);
  });

  it('sets the default storageDays to 1 for crops only', () => {
    expect(syncDemands(buildValues(), DRIP, METRIC_POINT).storageDays.text).toBe('1');
  });

  it('keeps a typed storageDays that equals the default of the previous demands', () => {
    const cropValues = syncDemands(
      buildValues({ hydraulics: { storageDays: buildEntry('1') } }),
      DRIP,
      METRIC_POINT,
    );

    expect(syncDemands(cropValues, [buildPeopleDemand(5)], METRIC_POINT).storageDays.text).toBe('1');
  });
});
