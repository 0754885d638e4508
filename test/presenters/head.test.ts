import * as fc from 'fast-check';
import { computeSum } from '@/domain/math/statistics';
import { describeHeadComponents } from '@/presenters/head';
import { buildProject } from '@/test/fixtures/builders';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';
import { UNIT_SYSTEMS } from '@/types/settings';

fc.configureGlobal({ seed: 20_260_314, numRuns: 100 });

function parseTenths(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

describe('describeHeadComponents', () => {
  it('rounds 260 + 15.44 + 1.544 so that the terms add up to 277.0', () => {
    const project = buildProject({ staticHeadM: 260 });
    const result = { ...project.result, frictionM: 15.44, minorLossM: 1.544 };

    const components = describeHeadComponents({ ...project, result }, buildLocalizer());

    expect(components.map(({ label, value }) => normalizeSpaces(`${label} ${value}`))).toEqual([
      'Static head 260.0 m',
      'Drawdown 0.0 m',
      'Pipe friction 15.4 m',
      'Fittings (10%) 1.6 m',
    ]);
  });

  it.each(UNIT_SYSTEMS)('always adds up to the displayed total in %s units', (unitSystem) => {
    const localizer = buildLocalizer({ unitSystem });
    const headArbitrary = fc.integer({ min: 0, max: 10_000 }).map((centimetres) => centimetres / 100);

    fc.assert(
      fc.property(
        fc.record({
          staticHeadM: headArbitrary,
          drawdownM: headArbitrary,
          outletHeadM: headArbitrary,
          pipeLengthM: fc.integer({ min: 1, max: 5000 }),
        }),
        (input) => {
          const project = buildProject(input);

          const terms = describeHeadComponents(project, localizer).map(({ value }) => parseTenths(value));

          expect(computeSum(terms)).toBe(parseTenths(localizer.formatQuantity(project.result.tdhM, 'head')));
        },
      ),
    );
  });
});
