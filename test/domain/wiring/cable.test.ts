import { CABLE_SIZES } from '@/constants/cables';
import { computeCurrentA, computeVoltageDropPct, selectCable } from '@/domain/wiring/cable';

const DUBBO_RUN = { powerKw: 0.83, voltageV: 96, circuit: 'dc', lengthM: 85 } as const;

function findSize(name: string) {
  return [...CABLE_SIZES.metric, ...CABLE_SIZES.awg].find((size) => size.name === name)!;
}

describe('computeCurrentA', () => {
  it.each([
    { circuit: 'dc', expectedA: 10 },
    { circuit: 'singlePhase', expectedA: 12.5 },
    { circuit: 'threePhase', expectedA: 7.217 },
  ] as const)('returns $expectedA A for 2.3 kW at 230 V $circuit', ({ circuit, expectedA }) => {
    expect(computeCurrentA({ powerKw: 2.3, voltageV: 230, circuit, lengthM: 1 })).toBeCloseTo(expectedA, 3);
  });
});

describe('computeVoltageDropPct', () => {
  // CentriPro's wire sizing table: the lengths with a 5% drop for 4.7 A at 230 V single-phase.
  it.each([
    { name: '14 AWG', lengthFt: 466 },
    { name: '12 AWG', lengthFt: 742 },
    { name: '10 AWG', lengthFt: 1183 },
  ])('is within 2 percent of the published drop over $lengthFt ft of $name', ({ name, lengthFt }) => {
    const powerKw = (4.7 * 230 * 0.8) / 1000;
    const run = { powerKw, voltageV: 230, circuit: 'singlePhase', lengthM: lengthFt * 0.3048 } as const;

    expect(Math.abs(computeVoltageDropPct(run, findSize(name)) / 5 - 1)).toBeLessThan(0.02);
  });

  it('uses √3 L R I for three phases', () => {
    const run = { powerKw: 5.5, voltageV: 380, circuit: 'threePhase', lengthM: 100 } as const;

    // 10.45 A × 0.495 Ω × √3 = 8.96 V
    expect(computeVoltageDropPct(run, findSize('4 mm²'))).toBeCloseTo(2.357, 3);
  });
});

describe('selectCable', () => {
  it('selects 10 mm² at 2.9% for 0.83 kW at 96 V DC over 85 m', () => {
    expect(selectCable({ ...DUBBO_RUN, sizeStandard: 'metric' })).toMatchObject({
      areaMm2: 10,
      voltageDropPct: expect.closeTo(2.9, 1),
    });
  });

  it('selects 6 AWG, of 13.3 mm², for the same run', () => {
    // 8 AWG would drop 3.2%.
    expect(selectCable({ ...DUBBO_RUN, sizeStandard: 'awg' })).toMatchObject({
      name: '6 AWG',
      areaMm2: expect.closeTo(13.3, 1),
    });
  });

  it('selects by ampacity for a short run', () => {
    // 25 A needs an ampacity of 31.25 A.
    const cable = selectCable({
      powerKw: 1.2,
      voltageV: 48,
      circuit: 'dc',
      lengthM: 1,
      sizeStandard: 'metric',
    });

    expect(cable?.areaMm2).toBe(6);
  });

  it('names the largest gauge 4/0, of 107.2 mm²', () => {
    const cable = selectCable({ powerKw: 7.2, voltageV: 48, circuit: 'dc', lengthM: 1, sizeStandard: 'awg' });

    expect(cable).toMatchObject({ name: '4/0 AWG', areaMm2: expect.closeTo(107.2, 1) });
  });

  it.each(['metric', 'awg'] as const)(
    'returns null for 3 kW at 24 V over 300 m in %s sizes',
    (sizeStandard) => {
      expect(selectCable({ powerKw: 3, voltageV: 24, circuit: 'dc', lengthM: 300, sizeStandard })).toBeNull();
    },
  );
});
