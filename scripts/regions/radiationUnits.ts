import { W_PER_KW } from '@/constants/conversions';

export const MJ_PER_KWH = 3.6;
const HOURS_PER_DAY = 24;

/** The units in which POWER reports radiation to its AG, RE and SB communities. */
export const RADIATION_UNITS = ['MJ/m^2/day', 'kW-hr/m^2/day', 'W/m^2'] as const;
export type RadiationUnit = (typeof RADIATION_UNITS)[number];

const KWH_M2_DAY_PER_UNIT: Record<RadiationUnit, number> = {
  'MJ/m^2/day': 1 / MJ_PER_KWH,
  'kW-hr/m^2/day': 1,
  'W/m^2': HOURS_PER_DAY / W_PER_KW,
};

export function convertToKwhM2Day(radiation: number, unit: RadiationUnit): number {
  return radiation * KWH_M2_DAY_PER_UNIT[unit];
}
