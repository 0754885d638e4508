// Inputs and expected values are the worked examples of FAO Irrigation and Drainage Paper 56, as transcribed in
// github.com/woodcrafty/PyETo (tests/test_fao.py) and github.com/pyet-org/pyet (tests/testfao56.py).
// Unless a test states otherwise, the tolerance is the published rounding: half a unit of the last digit.
import {
  computeActualVaporPressureKpa,
  computeAtmosphericPressureKpa,
  computeClearSkyRadiationMjM2,
  computeEt0MmDay,
  computeMeanSaturationVaporPressureKpa,
  computeNetLongwaveRadiationMjM2,
  computeNetRadiationMjM2,
  computeNetShortwaveRadiationMjM2,
  computePsychrometricConstantKpaC,
  computeSaturationVaporPressureKpa,
  computeSoilHeatFluxMjM2,
  computeVaporPressureSlopeKpaC,
  computeWindSpeedAt2mMs,
} from '@/scripts/regions/fao56';

describe('example 2: elevation of 1,800 m', () => {
  it('matches the atmospheric pressure', () => {
    expect(computeAtmosphericPressureKpa(1800)).toBeCloseTo(81.8, 1);
  });

  it('matches the psychrometric constant', () => {
    expect(computePsychrometricConstantKpaC(81.8)).toBeCloseTo(0.054, 3);
  });
});

describe('example 3: vapor pressure', () => {
  it.each([
    [24.5, 3.075],
    [15, 1.705],
  ])('matches the saturation vapor pressure at %d °C', (temperatureC, expectedKpa) => {
    expect(computeSaturationVaporPressureKpa(temperatureC)).toBeCloseTo(expectedKpa, 3);
  });

  it('matches the mean saturation vapor pressure', () => {
    const pressureKpa = computeMeanSaturationVaporPressureKpa({ maxTemperatureC: 24.5, minTemperatureC: 15 });

    expect(pressureKpa).toBeCloseTo(2.39, 2);
  });

  it('scales the saturation vapor pressure by relative humidity', () => {
    const pressureKpa = computeActualVaporPressureKpa({ temperatureC: 24.5, relativeHumidityPct: 40 });

    expect(pressureKpa).toBeCloseTo(0.4 * 3.075, 3);
  });
});

describe('example 11: net longwave radiation', () => {
  const input = {
    maxTemperatureC: 25.1,
    minTemperatureC: 19.1,
    actualVaporPressureKpa: 2.1,
    solarRadiationMjM2: 14.5,
    clearSkyRadiationMjM2: 18.8,
  };

  it('matches the published value', () => {
    expect(computeNetLongwaveRadiationMjM2(input)).toBeCloseTo(3.5, 1);
  });

  // The published 3.5, scaled from the example's cloudiness factor of 0.69 to 1 and to 0.055.
  it.each([
    { limit: 1, solarRadiationMjM2: 25, expectedMjM2: 5.1 },
    { limit: 0.3, solarRadiationMjM2: 1, expectedMjM2: 0.3 },
  ])('clamps Rs/Rso to $limit', ({ solarRadiationMjM2, expectedMjM2 }) => {
    expect(computeNetLongwaveRadiationMjM2({ ...input, solarRadiationMjM2 })).toBeCloseTo(expectedMjM2, 1);
  });
});

describe('example 13: monthly soil heat flux', () => {
  it('matches the published value', () => {
    const input = { previousMonthTemperatureC: 14.1, nextMonthTemperatureC: 18.8 };

    expect(computeSoilHeatFluxMjM2(input)).toBeCloseTo(0.33, 2);
  });
});

describe('example 14: wind speed at 2 m', () => {
  it('matches the published value', () => {
    expect(computeWindSpeedAt2mMs(3.2)).toBeCloseTo(2.4, 1);
  });
});

describe('example 17: Bangkok in April', () => {
  const input = {
    elevationM: 2,
    maxTemperatureC: 34.8,
    minTemperatureC: 25.6,
    actualVaporPressureKpa: 2.85,
    windSpeedAt2mMs: 2,
    solarRadiationMjM2: 22.65,
    clearSkyRadiationMjM2: 28.54,
    soilHeatFluxMjM2: 0.14,
  };

  it('matches the vapor pressure slope', () => {
    expect(computeVaporPressureSlopeKpaC(30.2)).toBeCloseTo(0.246, 3);
  });

  it('matches the net shortwave radiation', () => {
    expect(computeNetShortwaveRadiationMjM2(22.65)).toBeCloseTo(17.44, 2);
  });

  it('matches the net longwave radiation', () => {
    expect(computeNetLongwaveRadiationMjM2(input)).toBeCloseTo(3.11, 2);
  });

  it('matches the net radiation', () => {
    expect(computeNetRadiationMjM2(input)).toBeCloseTo(14.33, 2);
  });

  it('matches ET0', () => {
    expect(computeEt0MmDay(input)).toBeCloseTo(5.72, 2);
  });
});

describe('example 18: 6 July at 50.8° N', () => {
  const input = {
    elevationM: 100,
    maxTemperatureC: 21.5,
    minTemperatureC: 12.3,
    actualVaporPressureKpa: 1.409,
    windSpeedAt2mMs: 2.078,
    solarRadiationMjM2: 22.07,
    clearSkyRadiationMjM2: 30.9,
    soilHeatFluxMjM2: 0,
  };

  it('matches the clear-sky radiation', () => {
    const site = { extraterrestrialRadiationMjM2: 41.09, elevationM: 100 };

    expect(computeClearSkyRadiationMjM2(site)).toBeCloseTo(30.9, 1);
  });

  it('matches the net radiation', () => {
    expect(computeNetRadiationMjM2(input)).toBeCloseTo(13.28, 2);
  });

  it('matches ET0', () => {
    expect(computeEt0MmDay(input)).toBeCloseTo(3.9, 1);
  });
});
