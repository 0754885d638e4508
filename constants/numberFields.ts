import { INPUT_RANGES, type Range } from './limits';
import type { QuantityKind } from './units';

/** The unit and range of every numeric form field. Its label and help are under `fields` in the translations. */
export const NUMBER_FIELDS = {
  directVolumeM3: { kind: 'dailyVolume', range: INPUT_RANGES.dailyVolumeM3 },
  headCount: { kind: 'count', range: INPUT_RANGES.headCount },
  litresPerHead: { kind: 'dailyVolumePerHead', range: INPUT_RANGES.litresPerHead },
  cropKc: { kind: 'ratio', range: INPUT_RANGES.cropKc },
  cropAreaHa: { kind: 'area', range: INPUT_RANGES.cropAreaHa },
  staticHeadM: { kind: 'length', range: INPUT_RANGES.staticHeadM },
  pipeLengthM: { kind: 'length', range: INPUT_RANGES.pipeLengthM },
  pipeDiameterMm: { kind: 'diameter', range: INPUT_RANGES.pipeDiameterMm },
  minorLossPct: { kind: 'percent', range: INPUT_RANGES.minorLossPct },
  efficiency: { kind: 'fraction', range: INPUT_RANGES.efficiency },
  derate: { kind: 'ratio', range: INPUT_RANGES.derate },
  drawdownM: { kind: 'length', range: INPUT_RANGES.drawdownM },
  wellYieldM3h: { kind: 'flow', range: INPUT_RANGES.wellYieldM3h },
  outletHeadM: { kind: 'pressureHead', range: INPUT_RANGES.outletHeadM },
  panelWp: { kind: 'panelPower', range: INPUT_RANGES.panelWp },
  storageDays: { kind: 'days', range: INPUT_RANGES.storageDays },
  waterDepthM: { kind: 'length', range: INPUT_RANGES.staticHeadM },
  tankHeightM: { kind: 'length', range: INPUT_RANGES.staticHeadM },
  pumpingDepthM: {
    kind: 'length',
    range: { min: 0, max: INPUT_RANGES.staticHeadM.max + INPUT_RANGES.drawdownM.max },
  },
} satisfies Record<string, { kind: QuantityKind; range: Range }>;

export type NumberFieldName = keyof typeof NUMBER_FIELDS;
