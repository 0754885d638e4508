import { listWarnings } from '@/domain/warnings';
import { buildProjectInput } from '@/test/fixtures/builders';

const INPUT = buildProjectInput();
/** Raises no warning. */
const POINT = {
  flowM3h: 3,
  velocityMs: 1,
  frictionM: 1,
  minorLossM: 0,
  nonFrictionHeadM: 30,
  tdhM: 31,
  pressureBar: 3,
  wellheadPressureBar: 3,
  psh: 4,
  pumpKw: 0.6,
  pumpClass: 'helicalRotor',
} as const;

describe('velocity warnings', () => {
  it.each([
    [0.49, ['lowVelocity']],
    [0.5, []],
    [1.5, []],
    [1.51, ['highVelocity']],
  ])('at %p m/s are %p', (velocityMs, expected) => {
    expect(listWarnings(INPUT, { ...POINT, velocityMs })).toEqual(expected);
  });
});

describe('outsidePreliminaryRange', () => {
  it('is raised for the outOfRange class', () => {
    expect(listWarnings(INPUT, { ...POINT, pumpClass: 'outOfRange' })).toEqual(['outsidePreliminaryRange']);
  });

  it('is raised above 100 kW', () => {
    expect(listWarnings(INPUT, { ...POINT, pumpKw: 100.1 })).toEqual(['outsidePreliminaryRange']);
  });

  it('is not raised at 100 kW', () => {
    expect(listWarnings(INPUT, { ...POINT, pumpKw: 100 })).toEqual([]);
  });
});

describe('highFriction', () => {
  it('is raised when friction and minor losses together exceed 20% of nonFrictionHeadM', () => {
    expect(listWarnings(INPUT, { ...POINT, frictionM: 5.6, minorLossM: 0.5 })).toEqual(['highFriction']);
  });

  it('is not raised at 20% of nonFrictionHeadM', () => {
    expect(listWarnings(INPUT, { ...POINT, frictionM: 5.5, minorLossM: 0.5 })).toEqual([]);
  });

  it('is not raised for a loss of 2 m at any head', () => {
    expect(listWarnings(INPUT, { ...POINT, frictionM: 2, nonFrictionHeadM: 1 })).toEqual([]);
  });
});

describe('pipeOverpressure', () => {
  it("is raised above the selected size's rating", () => {
    expect(
      listWarnings(
        { ...INPUT, pipeSizeId: 'pvcMetric-32' },
        { ...POINT, pressureBar: 7.6, wellheadPressureBar: 7.6 },
      ),
    ).toEqual(['pipeOverpressure']);
  });

  it("is not raised at the selected size's rating", () => {
    expect(
      listWarnings(
        { ...INPUT, pipeSizeId: 'pvcSchedule40-1' },
        { ...POINT, pressureBar: 31, wellheadPressureBar: 31 },
      ),
    ).toEqual([]);
  });

  it('is raised above 6 bar for a typed PVC bore', () => {
    expect(listWarnings(INPUT, { ...POINT, pressureBar: 6.1, wellheadPressureBar: 6.1 })).toEqual([
      'pipeOverpressure',
    ]);
  });

  it('is not raised for steel', () => {
    expect(
      listWarnings(
        { ...INPUT, pipeMaterial: 'steel' },
        { ...POINT, pressureBar: 40, wellheadPressureBar: 40 },
      ),
    ).toEqual([]);
  });
});

describe('exceedsWellYield', () => {
  it('is raised when the design flow is above wellYieldM3h', () => {
    expect(listWarnings({ ...INPUT, wellYieldM3h: 2.9 }, POINT)).toEqual(['exceedsWellYield']);
  });

  it('is not raised when the design flow equals wellYieldM3h, floating-point error aside', () => {
    expect(listWarnings({ ...INPUT, wellYieldM3h: 3 }, { ...POINT, flowM3h: 6.9 / 2.3 })).toEqual([]);
  });

  it('is raised for a surface source', () => {
    expect(listWarnings({ ...INPUT, sourceType: 'surface', wellYieldM3h: 1 }, POINT)).toEqual([
      'exceedsWellYield',
    ]);
  });
});

describe('listWarnings', () => {
  it.each([
    [{ pipeLengthM: 29.9, staticHeadM: 30 }, {}, ['pipeTooShort']],
    [{ pipeLengthM: 30, staticHeadM: 30 }, {}, []],
    [{}, { nonFrictionHeadM: 0.9 }, ['lowHead']],
    [{}, { psh: 0.74 }, ['lowPsh']],
    [{}, { psh: 0.75 }, []],
    [{ sourceType: 'borehole' }, { flowM3h: 251 }, ['outsidePreliminaryRange']],
    [{ sourceType: 'surface' }, { flowM3h: 251 }, []],
    [{ pipeSizeId: 'pvcMetric-32' }, { pressureBar: 9, wellheadPressureBar: 7.5 }, ['riserOverpressure']],
  ] as const)('returns for input %j at %j the warnings %j', (input, point, expected) => {
    expect(listWarnings({ ...INPUT, ...input }, { ...POINT, ...point })).toEqual(expected);
  });

  it('orders the warnings by severity', () => {
    const point = {
      ...POINT,
      pumpClass: 'outOfRange',
      pressureBar: 50,
      wellheadPressureBar: 50,
      velocityMs: 4,
      frictionM: 480,
    } as const;

    expect(listWarnings({ ...INPUT, wellYieldM3h: 1 }, point)).toEqual([
      'outsidePreliminaryRange',
      'pipeOverpressure',
      'exceedsWellYield',
      'highVelocity',
      'highFriction',
    ]);
  });
});
