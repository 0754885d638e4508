import { WIRING_FIELDS } from '@/constants/numberFields';
import { UNITS } from '@/constants/units';
import { roundUpToMultiple } from '@/domain/math/rounding';
import { buildWiringFingerprint, computeWiringDefaults } from '@/domain/wiring/wiringDesign';
import type { NumberEntries } from '@/types/numberField';
import type { Project } from '@/types/project';
import type { InputFormat } from '@/types/settings';
import type { Circuit, Wiring } from '@/types/wiring';
import { createNumberEntries, getValidValue, isEntryReplaceable, mapFields } from '@/utils/numberEntry';

const DEFAULT_CIRCUIT: Circuit = 'dc';

export type WiringField = keyof typeof WIRING_FIELDS;

export type WiringValues = NumberEntries<typeof WIRING_FIELDS> & Pick<Wiring, 'circuit' | 'fingerprint'>;

export type ParsedWiring = { wiring: Wiring; invalidFields: WiringField[] };

export const CABLE_FIELDS: WiringField[] = ['motorVoltageV', 'motorPowerKw', 'cableLengthM'];
export const STRING_FIELDS: WiringField[] = [
  'panelVocV',
  'minVoltageV',
  'maxVoltageV',
  'minDesignTemperatureC',
];

export function createWiringValues(project: Project, format: InputFormat): WiringValues {
  const { wiring } = project;
  const defaults = computeWiringDefaults(project);
  const cableLengthM = roundUpToMultiple(defaults.cableLengthM, 1 / UNITS.length[format.unitSystem].factor);
  return {
    ...createNumberEntries(
      WIRING_FIELDS,
      { values: wiring ?? {}, defaults: { ...defaults, cableLengthM } },
      format,
    ),
    circuit: wiring?.circuit ?? DEFAULT_CIRCUIT,
    fingerprint: wiring?.fingerprint ?? buildWiringFingerprint(project),
  };
}

/** A prefilled or empty entry becomes null, so that it follows the project. An invalid one takes its value in `initialWiring`. */
export function parseWiring(
  values: WiringValues,
  initialWiring: Wiring | null,
  format: InputFormat,
): ParsedWiring {
  const numbers = mapFields(WIRING_FIELDS, (field) => getValidValue(values[field], field, format));
  const invalidFields = [...CABLE_FIELDS, ...STRING_FIELDS].filter(
    (field) => numbers[field] === null && !isEntryReplaceable(values[field]),
  );
  const { minVoltageV, maxVoltageV } = numbers;
  if (minVoltageV !== null && maxVoltageV !== null && maxVoltageV <= minVoltageV)
    invalidFields.push('minVoltageV', 'maxVoltageV');

  const storedNumbers = mapFields(WIRING_FIELDS, (field) => {
    if (invalidFields.includes(field)) return initialWiring?.[field] ?? null;
    return values[field].isAutomatic ? null : numbers[field];
  });
  return {
    wiring: { ...storedNumbers, circuit: values.circuit, fingerprint: values.fingerprint },
    invalidFields,
  };
}

export function isWiringEmpty(wiring: Wiring): boolean {
  return (
    wiring.circuit === DEFAULT_CIRCUIT &&
    [...CABLE_FIELDS, ...STRING_FIELDS].every((field) => wiring[field] === null)
  );
}
