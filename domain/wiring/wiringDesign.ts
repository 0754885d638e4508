import { METRIC_CABLE_COUNTRIES } from '../../constants/cables';
import { W_PER_KW } from '../../constants/conversions';
import type { SizedSystem } from '../../types/project';
import type { Wiring } from '../../types/wiring';
import { estimatePumpDepthM } from '../hydraulics/wellGeometry';
import { roundUpToMultiple } from '../math/rounding';
import { getInstallationPlan } from '../plan/supplyStatus';
import { selectCable, type Cable, type CableRun } from './cable';
import { findNextPanelCount, selectStringLayout, type StringInput, type StringLayout } from './strings';

/** The cable run from the wellhead to the controller. */
const SURFACE_CABLE_LENGTH_M = 20;
const MOTOR_POWER_STEP_W = 10;
/** The lowest `monthlyTemperatureC` minus the default `minDesignTemperatureC`. */
const COLD_MARGIN_C = 25;
/** The last row of NEC table 690.7(A). */
const UNKNOWN_CLIMATE_TEMPERATURE_C = -40;

export type WiringDefaults = Record<'motorPowerKw' | 'cableLengthM' | 'minDesignTemperatureC', number>;

/** `alternativeCable` is selected from the size standard that the country does not use. */
export type CableDesign = { run: CableRun; cable: Cable | null; alternativeCable: Cable | null };

export type StringDesign = { input: StringInput; layout: StringLayout | null; nextPanelCount: number | null };

/** The values that apply while their fields of `Wiring` are null. */
export function computeWiringDefaults({ input, region, result }: SizedSystem): WiringDefaults {
  return {
    motorPowerKw: roundUpToMultiple(result.pumpKw * W_PER_KW, MOTOR_POWER_STEP_W) / W_PER_KW,
    cableLengthM: Math.ceil(estimatePumpDepthM(input)) + SURFACE_CABLE_LENGTH_M,
    minDesignTemperatureC: region.monthlyTemperatureC
      ? Math.min(...region.monthlyTemperatureC) - COLD_MARGIN_C
      : UNKNOWN_CLIMATE_TEMPERATURE_C,
  };
}

/** A key of the pump power, the pump depth, `panelWp` and the region, on which the values of `Wiring` depend. */
export function buildWiringFingerprint(system: SizedSystem): string {
  const { motorPowerKw, cableLengthM } = computeWiringDefaults(system);
  return [motorPowerKw, cableLengthM, system.input.panelWp, system.region.id].join('/');
}

export function isWiringStale(system: SizedSystem, wiring: Wiring): boolean {
  return wiring.fingerprint !== buildWiringFingerprint(system);
}

/** Null without `motorVoltageV`. */
export function designCable(system: SizedSystem, wiring: Wiring): CableDesign | null {
  if (wiring.motorVoltageV === null) return null;

  const defaults = computeWiringDefaults(system);
  const run = {
    powerKw: wiring.motorPowerKw ?? defaults.motorPowerKw,
    voltageV: wiring.motorVoltageV,
    circuit: wiring.circuit,
    lengthM: wiring.cableLengthM ?? defaults.cableLengthM,
  };
  const isMetric = METRIC_CABLE_COUNTRIES.includes(system.input.countryCode);
  return {
    run,
    cable: selectCable({ ...run, sizeStandard: isMetric ? 'metric' : 'awg' }),
    alternativeCable: selectCable({ ...run, sizeStandard: isMetric ? 'awg' : 'metric' }),
  };
}

/** Null without the panel's voltage and a valid controller range, or without an installation plan. */
export function designStrings(system: SizedSystem, wiring: Wiring): StringDesign | null {
  const { panelVocV, minVoltageV, maxVoltageV } = wiring;
  const plan = getInstallationPlan(system.result);
  if (!plan || panelVocV === null || minVoltageV === null || maxVoltageV === null) return null;
  if (maxVoltageV <= minVoltageV) return null;

  const minDesignTemperatureC =
    wiring.minDesignTemperatureC ?? computeWiringDefaults(system).minDesignTemperatureC;
  const input = { panelCount: plan.panelCount, panelVocV, minVoltageV, maxVoltageV, minDesignTemperatureC };
  return { input, layout: selectStringLayout(input), nextPanelCount: findNextPanelCount(input) };
}
