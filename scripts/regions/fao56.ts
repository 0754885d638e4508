// Equation numbers refer to Allen et al. (1998), FAO Irrigation and Drainage Paper 56.
// Radiation and heat flux are daily totals.

/** The albedo of the grass reference crop. */
const ALBEDO = 0.23;
/** In MJ/K⁴/m²/day. */
const STEFAN_BOLTZMANN_CONSTANT = 4.903e-9;
/** The offset that equation 39 specifies. */
const KELVIN_OFFSET = 273.16;

type TemperatureExtremes = { maxTemperatureC: number; minTemperatureC: number };

type RadiationInput = TemperatureExtremes & {
  actualVaporPressureKpa: number;
  solarRadiationMjM2: number;
  clearSkyRadiationMjM2: number;
};

type Et0Input = RadiationInput & { elevationM: number; windSpeedAt2mMs: number; soilHeatFluxMjM2: number };

/** Equation 7. */
export function computeAtmosphericPressureKpa(elevationM: number): number {
  return 101.3 * ((293 - 0.0065 * elevationM) / 293) ** 5.26;
}

/** Equation 8: γ. */
export function computePsychrometricConstantKpaC(pressureKpa: number): number {
  return 0.665e-3 * pressureKpa;
}

/** Equation 9. */
function computeMeanTemperatureC({ maxTemperatureC, minTemperatureC }: TemperatureExtremes): number {
  return (maxTemperatureC + minTemperatureC) / 2;
}

/** Equation 11: e°(T). */
export function computeSaturationVaporPressureKpa(temperatureC: number): number {
  return 0.6108 * Math.exp((17.27 * temperatureC) / (temperatureC + 237.3));
}

/** Equation 12: es. */
export function computeMeanSaturationVaporPressureKpa({
  maxTemperatureC,
  minTemperatureC,
}: TemperatureExtremes): number {
  const maxPressureKpa = computeSaturationVaporPressureKpa(maxTemperatureC);
  const minPressureKpa = computeSaturationVaporPressureKpa(minTemperatureC);
  return (maxPressureKpa + minPressureKpa) / 2;
}

/** Equation 13: Δ. */
export function computeVaporPressureSlopeKpaC(temperatureC: number): number {
  return (4098 * computeSaturationVaporPressureKpa(temperatureC)) / (temperatureC + 237.3) ** 2;
}

/** Equation 10, the definition of relative humidity, solved for ea. */
export function computeActualVaporPressureKpa({
  temperatureC,
  relativeHumidityPct,
}: {
  temperatureC: number;
  relativeHumidityPct: number;
}): number {
  return (relativeHumidityPct / 100) * computeSaturationVaporPressureKpa(temperatureC);
}

/** Equation 37: Rso. */
export function computeClearSkyRadiationMjM2({
  extraterrestrialRadiationMjM2,
  elevationM,
}: {
  extraterrestrialRadiationMjM2: number;
  elevationM: number;
}): number {
  return (0.75 + 2e-5 * elevationM) * extraterrestrialRadiationMjM2;
}

/** Equation 38: Rns. */
export function computeNetShortwaveRadiationMjM2(solarRadiationMjM2: number): number {
  return (1 - ALBEDO) * solarRadiationMjM2;
}

/** Equation 39: Rnl. FAO-56 limits Rs/Rso to 1; the lower limit of 0.3 keeps `cloudinessFactor` positive. */
export function computeNetLongwaveRadiationMjM2(input: RadiationInput): number {
  const maxTemperatureK = input.maxTemperatureC + KELVIN_OFFSET;
  const minTemperatureK = input.minTemperatureC + KELVIN_OFFSET;
  const emissionMjM2 = (STEFAN_BOLTZMANN_CONSTANT * (maxTemperatureK ** 4 + minTemperatureK ** 4)) / 2;
  const humidityFactor = 0.34 - 0.14 * Math.sqrt(input.actualVaporPressureKpa);
  const relativeRadiation = input.solarRadiationMjM2 / input.clearSkyRadiationMjM2;
  const cloudinessFactor = 1.35 * Math.min(Math.max(relativeRadiation, 0.3), 1) - 0.35;
  return emissionMjM2 * humidityFactor * cloudinessFactor;
}

/** Equation 40: Rn. */
export function computeNetRadiationMjM2(input: RadiationInput): number {
  return computeNetShortwaveRadiationMjM2(input.solarRadiationMjM2) - computeNetLongwaveRadiationMjM2(input);
}

/** Equation 43: G for a monthly period. */
export function computeSoilHeatFluxMjM2({
  previousMonthTemperatureC,
  nextMonthTemperatureC,
}: {
  previousMonthTemperatureC: number;
  nextMonthTemperatureC: number;
}): number {
  return 0.07 * (nextMonthTemperatureC - previousMonthTemperatureC);
}

/** Equation 47, evaluated for a measurement height of 10 m. */
export function computeWindSpeedAt2mMs(windSpeedAt10mMs: number): number {
  return 0.748 * windSpeedAt10mMs;
}

/** Equation 6: Penman-Monteith reference evapotranspiration. */
export function computeEt0MmDay(input: Et0Input): number {
  const { elevationM, windSpeedAt2mMs, actualVaporPressureKpa, soilHeatFluxMjM2 } = input;
  const temperatureC = computeMeanTemperatureC(input);
  const slopeKpaC = computeVaporPressureSlopeKpaC(temperatureC);
  const psychrometricKpaC = computePsychrometricConstantKpaC(computeAtmosphericPressureKpa(elevationM));
  const deficitKpa = computeMeanSaturationVaporPressureKpa(input) - actualVaporPressureKpa;
  const radiationTerm = 0.408 * slopeKpaC * (computeNetRadiationMjM2(input) - soilHeatFluxMjM2);
  const aerodynamicTerm = psychrometricKpaC * (900 / (temperatureC + 273)) * windSpeedAt2mMs * deficitKpa;
  return (radiationTerm + aerodynamicTerm) / (slopeKpaC + psychrometricKpaC * (1 + 0.34 * windSpeedAt2mMs));
}
