import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import { buildCropDemand, buildDirectDemand, buildLivestockDemand } from '@/test/fixtures/builders';
import type { CropDemand } from '@/types/demand';

import { getScreenTitle, listScreenTexts } from './support/queries';
import { renderDraft } from './support/renderApp';
import { pressControl, pressControls } from './support/user';

describe('the critical month of maize in Pergamino', () => {
  async function renderMaizeDraft(overrides: Partial<CropDemand> = {}): Promise<void> {
    const region = await findBundledRegion('AR', 'Pergamino');
    await renderDraft('demand', { region, demands: [buildCropDemand({ cropType: 'maize', ...overrides })] });
  }

  it('is preselected in the sheet that Next opens', async () => {
    await renderMaizeDraft();

    await pressControl('Next');
    expect(screen.getByText('January is the hardest month')).toBeOnTheScreen();
    await pressControls('Continue', 'Calculate');

    expect(screen.getByText('Design month: January')).toBeOnTheScreen();
  });

  it('can be declined for the lowest-sun month', async () => {
    await renderMaizeDraft();

    await pressControls('Next', /^Keep June/, 'Continue', 'Calculate');

    expect(screen.getByText('Design month: June')).toBeOnTheScreen();
  });

  it('is not offered again while it is unchanged', async () => {
    await renderMaizeDraft();
    await pressControls('Next', /^Keep June/, 'Continue');

    await pressControls('Back', 'Next');

    expect(getScreenTitle()).toBe('Hydraulics');
  });

  it('is offered again after it changes', async () => {
    await renderMaizeDraft();
    await pressControls('Next', /^Keep June/, 'Continue');

    await pressControls('Back', 'January', 'Next');

    expect(screen.getByText('December is the hardest month')).toBeOnTheScreen();
  });

  it('is selected with a notice when the lowest-sun month has no demand', async () => {
    await renderMaizeDraft({ activeMonths: [1, 2, 11, 12] });

    await pressControl('Next');
    expect(screen.getByText(/You need no water in June, so Noria sizes for January/)).toBeOnTheScreen();
    await pressControl('Calculate');

    expect(screen.getByText('Design month: January')).toBeOnTheScreen();
  });

  it('blocks the step when only its total exceeds the limit', async () => {
    // 30 ha need 544 m³/day in June and 2,508 m³/day in January.
    await renderMaizeDraft({ cropAreaHa: 30 });

    await pressControls('Next', 'Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(/Over the limit of 2,000 m³ a day/);
    expect(getScreenTitle()).toBe('Water demand');
  });
});

it('sizes 75 cow-calf pairs at Ryegate from May to September for September, without a winter deficit', async () => {
  const region = await findBundledRegion('US', 'Ryegate');
  await renderDraft('demand', { region, demands: [buildLivestockDemand({ cowCalf: 75 })] });

  await pressControls('Months', 'Clear all', 'May', 'June', 'July', 'August', 'September');
  await pressControls('Next', 'Calculate');

  expect(listScreenTexts()).toEqual(expect.arrayContaining(['Design month: September', '1.71 m³/h']));
  expect(screen.queryByText(/^Not enough water/)).not.toBeOnTheScreen();
});

it('blocks Next with an error when no demand is active in a fixed design month', async () => {
  const demands = [buildDirectDemand(10, { activeMonths: [1, 2] })];
  await renderDraft('demand', { designMonthMode: 'fixed', designMonth: 7, demands });

  await pressControl('Next');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^The design month is July, but you need no water then/,
  );
  expect(getScreenTitle()).toBe('Water demand');
});
