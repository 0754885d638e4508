import { screen } from '@testing-library/react-native';

import { buildCropInput, buildLivestockInput, buildRegion } from '@/test/fixtures/builders';

import { getControl, getField, getScreenTitle, listLabels } from './support/queries';
import { renderDraft } from './support/renderApp';
import { loadBundledRegion, type DraftInput } from './support/storedData';
import { fillFields, pressControl, pressControls, selectOption, typeText } from './support/user';

describe('direct demand', () => {
  it('echoes a volume typed with a decimal comma in litres', async () => {
    await renderDraft('demand');

    await typeText('Daily volume', '2,5');

    expect(screen.getByText('2,500')).toBeOnTheScreen();
  });

  it.each(['0', '2001', '12abc'])(
    'blocks Next for "%s" with a message that states the range',
    async (text) => {
      await renderDraft('demand');

      await typeText('Daily volume', text);
      await pressControl('Next');

      expect(screen.getByRole('alert')).toHaveTextContent(/above 0, up to 2000 m³\/day/);
      expect(getScreenTitle()).toBe('Water demand');
    },
  );

  it('blocks Next for the ambiguous "1,500" and offers both readings', async () => {
    await renderDraft('demand');

    await typeText('Daily volume', '1,500');
    await pressControl('Next');

    expect(screen.getByRole('alert')).toHaveTextContent(/Type 1500 or 1\.5/);
    expect(getScreenTitle()).toBe('Water demand');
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

    await pressControls('Livestock', 'Add animal', 'Add animal', 'Add animal', 'Remove: Pigs');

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
    await renderDraft('demand', buildCropInput({ irrigationMonths: [6] }));

    await pressControls('June', 'Next');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one month.');
  });

  it('is disabled for a region without ET0', async () => {
    await renderDraft('demand', { region: buildRegion({ et0: undefined }) });

    expect(getControl('Crop')).toBeDisabled();
    expect(screen.getByText('No evapotranspiration data for this region')).toBeOnTheScreen();
  });

  it('changes the default storage from 3 days to 1', async () => {
    await renderDraft('demand', {
      demandMethod: 'direct',
      storageDays: 3,
      cropType: 'maize',
      cropKc: 1.2,
      cropAreaHa: 1,
    });

    await pressControls('Crop', 'Next', 'Advanced');

    expect(getField('Days of storage')).toHaveDisplayValue('1');
  });
});

describe('the critical month of maize in Pergamino', () => {
  async function renderMaizeDraft(overrides: DraftInput = {}): Promise<void> {
    const region = await loadBundledRegion('AR', 'Pergamino');
    const input = buildCropInput({ countryCode: 'AR', cropType: 'maize', cropKc: 1.2 });
    await renderDraft('demand', { ...input, region, ...overrides });
  }

  it('is offered on Next, and is preselected', async () => {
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

  it('is offered once per draft', async () => {
    await renderMaizeDraft();
    await pressControls('Next', /^Keep June/, 'Continue');

    await pressControls('Back', 'Next');

    expect(getScreenTitle()).toBe('Hydraulics');
  });

  it('is taken with a notice when the lowest-sun month is not an irrigation month', async () => {
    await renderMaizeDraft({ irrigationMonths: [1, 2, 11, 12] });

    await pressControl('Next');
    expect(screen.getByText(/You do not irrigate in June, so Noria sizes for January/)).toBeOnTheScreen();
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
