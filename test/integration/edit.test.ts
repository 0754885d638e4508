import { screen } from '@testing-library/react-native';

import { buildDirectDemand, buildProject } from '@/test/fixtures/builders';

import { getField, getScreenTitle, listLabels } from './support/queries';
import { renderApp, renderResults } from './support/renderApp';
import { createServices, getSingleProject } from './support/storedData';
import { pressControl, pressControls, selectOption, typeText } from './support/user';

describe('Edit', () => {
  it('prefills each step with the stored values', async () => {
    await renderResults(
      buildProject({ name: 'North well', demands: [buildDirectDemand(12.5)], pipeLengthM: 1500 }),
    );

    await pressControl('Edit');
    expect(getField('Project name')).toHaveDisplayValue('North well');
    await pressControl('Next');
    expect(getField('Daily volume')).toHaveDisplayValue('12.5');
    await pressControl('Next');
    expect(getField('Pipe length')).toHaveDisplayValue('1500');
  });

  it('overwrites the stored project and its result', async () => {
    const project = buildProject({ staticHeadM: 30 });
    const services = await renderResults(project);

    await pressControls('Edit', 'Next', 'Next');
    await typeText('Static head', '60');
    await pressControl('Calculate');

    expect(await getSingleProject(services)).toMatchObject({
      id: project.id,
      createdAt: project.createdAt,
      input: { staticHeadM: 60 },
      result: { arrayWp: 1140 },
    });
  });

  it('returns to the same Results, so that one Back leads to Projects', async () => {
    await renderApp({ services: createServices({ projects: [buildProject()] }) });

    await pressControls(/^Well A,/, 'Edit', 'Next', 'Next', 'Calculate', 'Back');

    expect(listLabels(/^Well A,/)).toHaveLength(1);
  });

  it('lowers the array from 580 to 380 Wp for a design month with a PSH of 6', async () => {
    await renderResults();

    await pressControl('Edit');
    await selectOption('Design month', 'January');
    await pressControls('Next', 'Next', 'Calculate');

    expect(screen.getByText('380 Wp')).toBeOnTheScreen();
    expect(screen.getByText('Design month: January')).toBeOnTheScreen();
  });

  it('leaves the project unchanged when the changes are discarded', async () => {
    const project = buildProject({ name: 'Well A' });
    const services = await renderResults(project);

    await pressControl('Edit');
    await typeText('Project name', 'Well B');
    await pressControls('Close', 'Discard');

    expect(getScreenTitle()).toBe('Well A');
    expect(await getSingleProject(services)).toEqual(project);
  });
});
