import { en } from '@/i18n/messages';
import { buildProject } from '@/test/fixtures/builders';
import { buildLocalizer } from '@/test/i18n/buildLocalizer';
import { describeHeadComponents } from '@/presenters/head';

describe('describeHeadComponents', () => {
  it('lists terms that add up to tdhM', () => {
    const project = buildProject({ drawdownM: 3, outletHeadM: 10, pipeDiameterMm: 25 });

    const components = describeHeadComponents(project, buildLocalizer());

    expect(components.reduce((sum, { headM }) => sum + headM, 0)).toBeCloseTo(project.result.tdhM, 9);
  });

  it('shows the outlet pressure as head', () => {
    const components = describeHeadComponents(buildProject({ outletHeadM: 10 }), buildLocalizer());

    expect(components.find(({ label }) => label === en.head.outlet)?.value).toMatch(/^10\.0\sm$/);
  });

  it('omits the outlet pressure of an open tank', () => {
    const components = describeHeadComponents(buildProject({ outletHeadM: 0 }), buildLocalizer());

    expect(components.map(({ label }) => label)).not.toContain(en.head.outlet);
  });
});
