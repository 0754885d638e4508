const RATING_TEMPERATURE_C = 25;
/** The slope of NEC table 690.7(A), for crystalline silicon. */
const VOC_GAIN_PER_C = 0.004;
/** The maximum-power voltage of a hot panel, as a fraction of its rated open-circuit voltage. */
const HOT_VOLTAGE_FRACTION = 0.72;

export type StringInput = {
  panelCount: number;
  panelVocV: number;
  /** The controller's input range. */
  minVoltageV: number;
  maxVoltageV: number;
  minDesignTemperatureC: number;
};

/** The voltages are those of one string. */
export type StringLayout = {
  seriesCount: number;
  parallelCount: number;
  coldVocV: number;
  hotVoltageV: number;
};

/** With fewer strings, the others cannot overload a faulty one. */
const MIN_FUSED_STRING_COUNT = 3;

/** The open-circuit voltage of one panel at `minDesignTemperatureC`. */
export function computeColdVocV({ panelVocV, minDesignTemperatureC }: StringInput): number {
  return panelVocV * (1 + VOC_GAIN_PER_C * (RATING_TEMPERATURE_C - minDesignTemperatureC));
}

/** The working voltage of one hot panel. */
export function computeHotVoltageV({ panelVocV }: StringInput): number {
  return HOT_VOLTAGE_FRACTION * panelVocV;
}

/** The string lengths that stay inside the controller's range, longest first. */
function listSeriesCounts(input: StringInput): number[] {
  const coldVocV = computeColdVocV(input);
  const maxCount = Math.ceil(input.maxVoltageV / coldVocV);
  return Array.from({ length: maxCount }, (_, index) => maxCount - index).filter(
    (count) => count * coldVocV < input.maxVoltageV && count * computeHotVoltageV(input) > input.minVoltageV,
  );
}

/** The longest equal strings that use every panel, or null if there are none. */
export function selectStringLayout(input: StringInput): StringLayout | null {
  const seriesCount = listSeriesCounts(input).find((count) => input.panelCount % count === 0);
  if (seriesCount === undefined) return null;
  return {
    seriesCount,
    parallelCount: input.panelCount / seriesCount,
    coldVocV: seriesCount * computeColdVocV(input),
    hotVoltageV: seriesCount * computeHotVoltageV(input),
  };
}

/** The least count from `panelCount` up that has a layout, or null if no string length fits the controller. */
export function findNextPanelCount(input: StringInput): number | null {
  const panelCounts = listSeriesCounts(input).map((count) => Math.ceil(input.panelCount / count) * count);
  return panelCounts.length === 0 ? null : Math.min(...panelCounts);
}

export function countStringFuses({ parallelCount }: StringLayout): number {
  return parallelCount >= MIN_FUSED_STRING_COUNT ? parallelCount : 0;
}

/** The DC voltage from which a drive makes an AC motor's full voltage: that of a three-phase rectifier, 3√2 ÷ π × V. */
export function computeRequiredBusVoltageV(motorVoltageV: number): number {
  return ((3 * Math.SQRT2) / Math.PI) * motorVoltageV;
}
