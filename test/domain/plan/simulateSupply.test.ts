import { sampleMonthlySky, simulateSupply, transposeSamples } from '@/domain/plan/simulateSupply';
import { computeSum } from '@/domain/math/statistics';
import { KIPNUK } from '@/test/fixtures/bundledRegions';
import { REFERENCE_STATIONS, REFERENCE_SYSTEMS } from '@/test/fixtures/hourlySimulation';

type Site = { latitudeDeg: number; monthlyPsh: number[]; tiltDeg: number };
type Station = (typeof REFERENCE_STATIONS)[number];

function listPlaneIrradiationsKwhM2(site: Site): number[] {
  return sampleMonthlySky(site)
    .map((samples) => transposeSamples(samples, site.tiltDeg))
    .map(({ irradiancesKwM2, sampleDurationH }) => computeSum(irradiancesKwM2) * sampleDurationH);
}

function listErrorsPct(actualValues: number[], expectedValues: number[]): number[] {
  return actualValues.map((actual, index) => (actual / expectedValues[index] - 1) * 100);
}

function listSupplyErrorsPct(station: Station): number[] {
  return REFERENCE_SYSTEMS.flatMap((system) =>
    listErrorsPct(simulateSupply({ ...station, ...system }), station.expectedSupplyM3Day[system.pump]),
  );
}

function listIrradiationErrorsPct(station: Station): number[] {
  return listErrorsPct(listPlaneIrradiationsKwhM2(station), station.expectedPlaneOfArrayKwhM2Day);
}

function computeMeanAbsolute(values: number[]): number {
  return computeSum(values.map(Math.abs)) / values.length;
}

describe('against the hourly simulation', () => {
  it('has a mean absolute error of at most 6% in monthly supply', () => {
    expect(computeMeanAbsolute(REFERENCE_STATIONS.flatMap(listSupplyErrorsPct))).toBeLessThanOrEqual(6);
  });

  it('has a mean absolute error of at most 3% in plane-of-array irradiation', () => {
    expect(computeMeanAbsolute(REFERENCE_STATIONS.flatMap(listIrradiationErrorsPct))).toBeLessThanOrEqual(3);
  });

  // These are measurements, not requirements: a change to the model updates them here and in the document.
  it.each([
    { site: 'Arequipa', irradiationPct: 1.1, supplyPct: 2.6, rangePct: [-6, 3] },
    { site: 'Aswan', irradiationPct: 1.6, supplyPct: 3.4, rangePct: [-7, 2] },
    { site: 'Dallas', irradiationPct: 1.9, supplyPct: 4.3, rangePct: [-9, 11] },
    { site: 'Madrid', irradiationPct: 2.3, supplyPct: 5.0, rangePct: [-12, 7] },
    { site: 'Montreal', irradiationPct: 3.6, supplyPct: 6.5, rangePct: [-15, 17] },
    { site: 'Lima', irradiationPct: 1.2, supplyPct: 10.2, rangePct: [-9, 55] },
    { site: 'all stations', irradiationPct: 1.9, supplyPct: 5.3, rangePct: [-15, 55] },
  ])('has the errors that docs/method.md states for $site', ({ site, ...expected }) => {
    const stations = REFERENCE_STATIONS.filter((station) => site === 'all stations' || station.site === site);
    const supplyErrorsPct = stations.flatMap(listSupplyErrorsPct);

    expect(computeMeanAbsolute(stations.flatMap(listIrradiationErrorsPct))).toBeCloseTo(
      expected.irradiationPct,
      1,
    );
    expect(computeMeanAbsolute(supplyErrorsPct)).toBeCloseTo(expected.supplyPct, 1);
    expect([Math.min(...supplyErrorsPct), Math.max(...supplyErrorsPct)].map(Math.round)).toEqual(
      expected.rangePct,
    );
  });
});

describe('at the highest bundled latitude', () => {
  const resource = { latitudeDeg: KIPNUK.lat, monthlyPsh: KIPNUK.psh };

  it("gives a level plane each month's PSH", () => {
    expect(listPlaneIrradiationsKwhM2({ ...resource, tiltDeg: 0 })).toEqual(
      KIPNUK.psh.map((psh) => expect.closeTo(psh, 9)),
    );
  });

  it('keeps the irradiance on a steep plane between 0 and the solar constant', () => {
    const irradiancesKwM2 = sampleMonthlySky(resource).flatMap(
      (samples) => transposeSamples(samples, 50).irradiancesKwM2,
    );

    expect(Math.min(...irradiancesKwM2)).toBeGreaterThan(0);
    expect(Math.max(...irradiancesKwM2)).toBeLessThan(1.367);
  });
});

describe('simulateSupply', () => {
  const system = {
    latitudeDeg: 0,
    monthlyPsh: Array(12).fill(5),
    tiltDeg: 10,
    arrayWp: 1000,
    derate: 0.8,
    pumpKw: 0.8,
    flowM3h: 1,
  };

  it('returns 0 for a month without sun', () => {
    expect(simulateSupply({ ...system, monthlyPsh: Array(12).fill(0) })).toEqual(Array(12).fill(0));
  });

  it('returns 0 when the array never exceeds the stall power', () => {
    expect(simulateSupply({ ...system, arrayWp: 150 })).toEqual(Array(12).fill(0));
  });

  it('saturates at 12 hours of 1.2^0.7 times the design flow on the equator', () => {
    expect(simulateSupply({ ...system, arrayWp: 1e6 })).toEqual(Array(12).fill(expect.closeTo(13.63, 2)));
  });

  it('applies derate as a factor of arrayWp', () => {
    expect(simulateSupply({ ...system, arrayWp: 2000, derate: 0.5 })).toEqual(
      simulateSupply({ ...system, arrayWp: 1000, derate: 1 }),
    );
  });
});
