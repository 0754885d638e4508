import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import {
  buildCropDemand,
  buildCropInput,
  buildLivestockDemand,
  buildLivestockInput,
  buildRegion,
} from '@/test/fixtures/builders';

import { getControl, getField, getScreenTitle, listLabels } from './support/queries';
import { renderDraft } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { fillFields, pressControl, pressControls, selectOption, selectUnit, typeText } from './support/user';

describe('direct demand', () => {
  it('previews a volume typed with a decimal comma in litres', async () => {
    await renderDraft('demand');

    await typeText('Daily volume', '2,5');

    expect(screen.getByText('That is 2,500 litres a day.')).toBeOnTheScreen();
  });

  it('blocks Next with a range error for a volume of 0', async () => {
    await renderDraft('demand');

    await typeText('Daily volume', '0');
    await pressControl('Next');

    expect(screen.getByRole('alert')).toHaveTextContent(/above 0, up to 2000 m³\/day/);
    expect(getScreenTitle()).toBe('Water demand');
  });

  it('blocks Next for the ambiguous "1,500" and offers both readings', async () => {
    await renderDraft('demand');

    await typeText('Daily volume', '1,500');
    await pressControl('Next');

    expect(screen.getByRole('alert')).toHaveTextContent(/Type 1500 or 1\.5/);
    expect(getScreenTitle()).toBe('Water demand');
  });

  it('resolves the ambiguous "1,500" with the button of a reading', async () => {
    await renderDraft('demand');
    await typeText('Daily volume', '1,500');

    await pressControl(/^1\.5/);

    expect(getField('Daily volume')).toHaveDisplayValue('1.5');
  });

  it('converts "3000" to 3 m³/day in one tap', async () => {
    await renderDraft('demand');
    await typeText('Daily volume', '3000');

    await pressControl('I meant 3,000 litres');

    expect(screen.getByText('3.0 m³/day')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('applies a selected unit to the typed digits', async () => {
    const services = await renderDraft('demand');
    await typeText('Daily volume', '150');

    await selectUnit('Daily volume', 'L/day');
    await pressControls('Next', 'Calculate');

    expect((await getSingleProject(services)).result.dailyVolumeM3).toBe(0.15);
  });
});

describe('the heat allowance of 800 beef cattle at Quilpie', () => {
  beforeEach(async () => {
    const region = await findBundledRegion('AU', 'Quilpie');
    await renderDraft('demand', { region, demands: [buildLivestockDemand({ beef: 800 })] });
  });

  it('states the January volume on its switch', () => {
    expect(getControl('Allow for heat')).toHaveTextContent(/Up to 6[12]\.\d m³\/day in January/);
  });

  it('is stated on Results', async () => {
    await pressControls('Next', 'Calculate');

    expect(screen.getByText('Animals in the heat of January')).toBeOnTheScreen();
  });

  it('is absent from Results when it is switched off', async () => {
    await pressControls('Allow for heat', 'Next', 'Calculate');

    expect(screen.queryByText('Animals in the heat of January')).not.toBeOnTheScreen();
  });
});

describe('livestock demand', () => {
  it('totals 6.6 m³/day for 50 dairy cattle and 200 sheep', async () => {
    await renderDraft('demand');

    await pressControls('Livestock', 'Add animal');
    await selectOption('Kind of animal', 'Sheep and goats');
    await typeText('Animals', '200');
    await pressControl('Add animal');
    await typeText('Animals', '50', 1);

    expect(listLabels(/^Remove/)).toEqual(['Remove: Sheep and goats', 'Remove: Dairy cattle']);
    expect(screen.getByText('6.6 m³/day')).toBeOnTheScreen();
  });

  it('blocks Next without a row', async () => {
    await renderDraft('demand');

    await pressControls('Livestock', 'Next');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one kind of animal.');
  });

  it('shows no error at untouched rows when another is added or removed', async () => {
    await renderDraft('demand');

    await pressControls('Livestock', 'Add animal', 'Add animal', 'Add animal', 'Remove: Beef cattle');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('keeps the values of the second row when the first is removed', async () => {
    await renderDraft('demand', buildLivestockInput());

    await pressControl('Remove: Dairy cattle');

    expect(listLabels(/^Remove/)).toEqual(['Remove: Sheep and goats']);
    expect(getField('Animals')).toHaveDisplayValue('200');
    expect(getField('Each drinks')).toHaveDisplayValue('8');
  });

  it('starts a row empty at the index of a removed row', async () => {
    await renderDraft('demand', buildLivestockInput());

    await pressControls('Remove: Sheep and goats', 'Add animal');

    expect(getField('Animals', 1)).toHaveDisplayValue('');
  });

  it('updates the total when the litres per head are retyped', async () => {
    await renderDraft('demand', buildLivestockInput());

    await typeText('Each drinks', '150');

    // 50 × 150 L + 200 × 8 L
    expect(screen.getByText('9.1 m³/day')).toBeOnTheScreen();
  });

  it('rejects a fractional head count', async () => {
    await renderDraft('demand', buildLivestockInput());

    await typeText('Animals', '2.5');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 100000.');
  });

  it('blocks Next when the total exceeds 2,000 m³/day', async () => {
    await renderDraft('demand', buildLivestockInput());

    await typeText('Animals', '20000');
    await pressControl('Next');

    expect(screen.getByRole('alert')).toHaveTextContent(/Over the limit of 2,000 m³ a day/);
    expect(getScreenTitle()).toBe('Water demand');
  });

  it('re-renders only the row that is typed in', async () => {
    // A render gives each element a new props object.
    function listRowProps(rowIndex: number): object[] {
      const removeButton = screen.getAllByLabelText(/^Remove/)[rowIndex];
      return [
        removeButton.props,
        getField('Animals', rowIndex).props,
        getField('Each drinks', rowIndex).props,
      ];
    }
    await renderDraft('demand', buildLivestockInput());
    const previousProps = new Set([0, 1].flatMap(listRowProps));

    await typeText('Animals', '51', 0);

    const renderedRows = [0, 1].filter((index) =>
      listRowProps(index).some((props) => !previousProps.has(props)),
    );
    expect(renderedRows).toEqual([0]);
  });
});

describe('crop demand', () => {
  it('totals 55.6 m³/day for 1 ha of "Other" at Kc 1.0 under drip, with an ET0 of 5', async () => {
    await renderDraft('demand', { region: buildRegion({ et0MmDay: 5 }) });

    await pressControl('Crop');
    await selectOption('Crop type', 'Other');
    await fillFields({ 'Crop factor (Kc)': '1.0', Area: '1' });

    expect(screen.getByText('55.6 m³/day')).toBeOnTheScreen();
  });

  it('takes Kc from the crop type', async () => {
    await renderDraft('demand', buildCropInput());

    await selectOption('Crop type', 'Maize (corn)');

    // ETc = 1.2 × 5 mm/day
    expect(screen.getByText('6.00 mm/day')).toBeOnTheScreen();
  });

  it('takes the efficiency from the irrigation method', async () => {
    await renderDraft('demand', buildCropInput());

    await selectOption('Irrigation', 'Furrow');

    // 5 mm/day × 1 ha × 10 ÷ 0.6
    expect(screen.getByText('83.3 m³/day')).toBeOnTheScreen();
  });

  it('blocks Next without an irrigation month', async () => {
    await renderDraft('demand', { demands: [buildCropDemand({ activeMonths: [6] })] });

    await pressControls('June', 'Next');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one month.');
  });

  it('is disabled for a region without ET0', async () => {
    await renderDraft('demand', { region: buildRegion({ et0: undefined }) });

    expect(getControl('Crop')).toBeDisabled();
    expect(screen.getByText('No evapotranspiration data for this region')).toBeOnTheScreen();
  });

  it('changes the default storage from 3 days to 1', async () => {
    await renderDraft('demand');

    await pressControl('Crop');
    await selectOption('Crop type', 'Maize (corn)');
    await typeText('Area', '1');
    await pressControls('Next', 'Advanced');

    expect(getField('Days of storage')).toHaveDisplayValue('1');
  });
});
