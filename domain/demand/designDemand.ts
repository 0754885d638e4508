import type { DemandInput } from '../../types/project';
import type { Region } from '../../types/region';
import type { SizingResult } from '../../types/sizingResult';
import { computeMeanEtcMmDay, getEt0MmDay } from './cropDemand';
import { computeTotalVolumeM3 } from './dailyVolume';
import { selectDesignMonth } from './designMonth';

/** The volume and the climate of the design month. */
export type DesignDemand = Pick<
  SizingResult,
  'usedMonth' | 'dailyVolumeM3' | 'psh' | 'et0MmDay' | 'etcMmDay'
>;

export function computeDesignDemand(input: DemandInput, region: Region): DesignDemand {
  const usedMonth = selectDesignMonth(input, region);
  return {
    usedMonth,
    dailyVolumeM3: computeTotalVolumeM3(input.demands, region, usedMonth),
    psh: region.psh[usedMonth - 1],
    et0MmDay: getEt0MmDay(region, usedMonth),
    etcMmDay: computeMeanEtcMmDay(input.demands, region, usedMonth),
  };
}
