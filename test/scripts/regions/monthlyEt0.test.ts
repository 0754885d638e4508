import { computeMonthlyEt0MmDay, type TownClimate } from '@/scripts/regions/monthlyEt0';

const JANUARY_INDEX = 0;
const APRIL_INDEX = 3;
const DECEMBER_INDEX = 11;
/** For two results that differ only by floating-point error. */
const FLOATING_POINT_DIGITS = 10;

function fillMonths(value: number, valuesByIndex: Record<number, number> = {}): number[] {
  return Object.assign(Array(12).fill(value), valuesByIndex);
}

function buildClimate(overrides: Partial<TownClimate>): TownClimate {
  return {
    latitudeDeg: 10,
    elevationM: 1000,
    cellElevationM: 1000,
    cellTemperatureC: fillMonths(20),
    temperatureRangeC: fillMonths(10),
    relativeHumidityPct: fillMonths(60),
    windSpeedAt10mMs: fillMonths(3),
    solarRadiationKwhM2: fillMonths(5),
    ...overrides,
  };
}

describe('computeMonthlyEt0MmDay', () => {
  it('matches FAO-56 example 17, Bangkok in April', () => {
    // The example's inputs as POWER's variables. e°(30.2 °C) is 4.292 kPa, and the temperatures of
    // March and May give the example's soil heat flux of 0.14 MJ/m².
    const climate = buildClimate({
      latitudeDeg: 13.73,
      elevationM: 2,
      cellElevationM: 2,
      cellTemperatureC: fillMonths(30.2, { [APRIL_INDEX - 1]: 29.2, [APRIL_INDEX + 1]: 31.2 }),
      temperatureRangeC: fillMonths(34.8 - 25.6),
      relativeHumidityPct: fillMonths((100 * 2.85) / 4.292),
      windSpeedAt10mMs: fillMonths(2 / 0.748),
      solarRadiationKwhM2: fillMonths(22.65 / 3.6),
    });

    // The result is published with two decimals.
    expect(computeMonthlyEt0MmDay(climate)[APRIL_INDEX]).toBeCloseTo(5.72, 2);
  });

  it('lowers the temperature by 6.5 °C for a town 1,000 m above its cell', () => {
    const aboveCell = buildClimate({
      elevationM: 1000,
      cellElevationM: 0,
      cellTemperatureC: fillMonths(26.5),
    });
    const atCell = buildClimate({ elevationM: 1000, cellElevationM: 1000, cellTemperatureC: fillMonths(20) });

    const [actualMmDay] = computeMonthlyEt0MmDay(aboveCell);
    const [expectedMmDay] = computeMonthlyEt0MmDay(atCell);

    expect(actualMmDay).toBeCloseTo(expectedMmDay, FLOATING_POINT_DIGITS);
  });

  it('clamps the wind speed at 2 m to 0.5 m/s', () => {
    const belowLimit = buildClimate({ windSpeedAt10mMs: fillMonths(0) });
    const atLimit = buildClimate({ windSpeedAt10mMs: fillMonths(0.5 / 0.748) });

    const [actualMmDay] = computeMonthlyEt0MmDay(belowLimit);
    const [expectedMmDay] = computeMonthlyEt0MmDay(atLimit);

    expect(actualMmDay).toBeCloseTo(expectedMmDay, FLOATING_POINT_DIGITS);
  });

  it('raises ET0 in January when the soil releases heat from a warm December', () => {
    const baseline = buildClimate({ cellTemperatureC: fillMonths(20) });
    const warmDecember = buildClimate({ cellTemperatureC: fillMonths(20, { [DECEMBER_INDEX]: 25 }) });

    expect(computeMonthlyEt0MmDay(warmDecember)[JANUARY_INDEX]).toBeGreaterThan(
      computeMonthlyEt0MmDay(baseline)[JANUARY_INDEX],
    );
  });

  it('returns 0 for saturated air and negative net radiation', () => {
    const climate = buildClimate({
      latitudeDeg: 59,
      cellTemperatureC: fillMonths(-10),
      relativeHumidityPct: fillMonths(100),
      solarRadiationKwhM2: fillMonths(0.5),
    });

    expect(computeMonthlyEt0MmDay(climate)[DECEMBER_INDEX]).toBe(0);
  });
});
