import * as fc from 'fast-check';
import { computeColdVocV, findNextPanelCount, selectStringLayout } from '@/domain/wiring/strings';
import { buildFieldArbitrary } from '@/test/fixtures/arbitraries';

fc.configureGlobal({ seed: 20_260_314 });

const DUBBO = {
  panelCount: 4,
  panelVocV: 45.9,
  minVoltageV: 60,
  maxVoltageV: 150,
  minDesignTemperatureC: -15,
};

const inputArbitrary = fc.record({
  panelCount: fc.integer({ min: 1, max: 200 }),
  panelVocV: buildFieldArbitrary('panelVocV'),
  minVoltageV: buildFieldArbitrary('minVoltageV'),
  maxVoltageV: buildFieldArbitrary('maxVoltageV'),
  minDesignTemperatureC: buildFieldArbitrary('minDesignTemperatureC'),
});

describe('computeColdVocV', () => {
  // NEC table 690.7(A), at the cold end of each band.
  it.each([
    { minDesignTemperatureC: 20, expectedFactor: 1.02 },
    { minDesignTemperatureC: 0, expectedFactor: 1.1 },
    { minDesignTemperatureC: -20, expectedFactor: 1.18 },
  ])('applies $expectedFactor at $minDesignTemperatureC °C', ({ minDesignTemperatureC, expectedFactor }) => {
    expect(computeColdVocV({ ...DUBBO, panelVocV: 1, minDesignTemperatureC })).toBeCloseTo(expectedFactor);
  });
});

describe('selectStringLayout', () => {
  it('returns two strings of two for four panels at Dubbo', () => {
    expect(selectStringLayout(DUBBO)).toEqual({
      seriesCount: 2,
      parallelCount: 2,
      coldVocV: expect.closeTo(2 * 45.9 * 1.16),
      hotVoltageV: expect.closeTo(2 * 45.9 * 0.72),
    });
  });

  it('returns null for five panels at Dubbo', () => {
    expect(selectStringLayout({ ...DUBBO, panelCount: 5 })).toBeNull();
  });

  it('rejects a string that exceeds maxVoltageV only when cold', () => {
    // Three panels give 138 V at 25 °C and 160 V at −15 °C.
    expect(selectStringLayout({ ...DUBBO, panelCount: 3 })).toBeNull();
  });

  it('prefers the longest strings', () => {
    expect(selectStringLayout({ ...DUBBO, panelCount: 12, maxVoltageV: 400 })?.seriesCount).toBe(6);
  });

  it('returns no layout outside the controller range', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const layout = selectStringLayout(input);
        fc.pre(layout !== null);

        const stringVocV = layout.seriesCount * input.panelVocV;
        const coldFactor = 1 + 0.004 * (25 - input.minDesignTemperatureC);
        expect(stringVocV * coldFactor).toBeLessThan(input.maxVoltageV + 1e-9);
        expect(stringVocV * 0.72).toBeGreaterThan(input.minVoltageV - 1e-9);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('findNextPanelCount', () => {
  it('returns six for five panels at Dubbo', () => {
    expect(findNextPanelCount({ ...DUBBO, panelCount: 5 })).toBe(6);
  });

  it('returns null when one cold panel exceeds maxVoltageV', () => {
    expect(findNextPanelCount({ ...DUBBO, minVoltageV: 18, maxVoltageV: 50 })).toBeNull();
  });

  it('returns a count that has a layout', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const panelCount = findNextPanelCount(input);
        fc.pre(panelCount !== null);

        expect(selectStringLayout({ ...input, panelCount })).not.toBeNull();
      }),
    );
  });
});
