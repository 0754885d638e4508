import { CABLE_SIZES } from '@/constants/cables';
import { describeWiringProblem, formatCableSize } from '@/presenters/wiring';
import { buildProject, buildWiring } from '@/test/fixtures/builders';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';

it('formatCableSize uses the decimal separator of the language', () => {
  const text = formatCableSize(CABLE_SIZES.metric[0], buildLocalizer({ language: 'pt' }));

  expect(normalizeSpaces(text)).toBe('1,5 mm²');
});

it('describeWiringProblem reports a string voltage below the bus voltage of an AC motor', () => {
  const project = buildProject();
  const wiring = buildWiring(project, { circuit: 'threePhase', motorVoltageV: 380 });

  expect(describeWiringProblem({ ...project, wiring }, buildLocalizer())).toBe('Check the string voltage');
});
