import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';

import { getControl, getField } from './support/queries';
import { renderDraft } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { pressControl, pressControls, selectOption, typeText } from './support/user';

// The duty is 2.5 m³/h over 50 m at 30 m. The 25 mm size runs at 1.90 m/s; 32 mm runs at 1.14 m/s and loses 2.9 m.
describe('standard pipe sizes', () => {
  const SIZE_32_MM = { pipeSizeId: 'pvcMetric-32', pipeDiameterMm: 27.8 };

  it('lists each size with its bore, velocity and status for the duty', async () => {
    await renderDraft('hydraulics');

    await pressControl(/^Standard pipe sizes/);

    expect(getControl('25 mm, 21.6 mm inside · 1.90 m/s, Too narrow')).toBeOnTheScreen();
    expect(getControl('32 mm, 27.8 mm inside · 1.14 m/s, Recommended')).toBeOnTheScreen();
  });

  it('fills the diameter with the bore of the selected size', async () => {
    await renderDraft('hydraulics');

    await pressControls(/^Standard pipe sizes/, /^40 mm,/);

    expect(getField('Inner diameter')).toHaveDisplayValue('35.2');
  });

  it('shows the bore of the recommended size as the placeholder of an empty diameter', async () => {
    await renderDraft('hydraulics', { pipeDiameterMm: undefined });

    expect(getField('Inner diameter')).toHaveProp('placeholder', '27.8');
  });

  it('calculates with the recommended size when the diameter is empty', async () => {
    const services = await renderDraft('hydraulics', { pipeDiameterMm: undefined });

    await pressControl('Calculate');

    expect((await getSingleProject(services)).input).toMatchObject(SIZE_32_MM);
  });

  it('recommends the pipe again in an edit when the diameter was left empty', async () => {
    const services = await renderDraft('hydraulics', { pipeDiameterMm: undefined });
    await pressControls('Calculate', 'Edit', 'Next');

    await typeText('Daily volume', '20');
    await pressControls('Next', 'Calculate');

    // At 5 m³/h, the 40 mm size loses 3.7 m of the 3 m allowed.
    expect((await getSingleProject(services)).input.pipeSizeId).toBe('pvcMetric-50');
  });

  it('keeps a selected size in an edit', async () => {
    const services = await renderDraft('hydraulics');
    await pressControls(/^Standard pipe sizes/, /^32 mm,/, 'Calculate', 'Edit', 'Next');

    await typeText('Daily volume', '20');
    await pressControls('Next', 'Calculate');

    expect((await getSingleProject(services)).input).toMatchObject(SIZE_32_MM);
  });

  it('offers a narrower size than the recommended one after the pump flow is lowered', async () => {
    await renderDraft('hydraulics', { pipeDiameterMm: undefined });
    await pressControls('Calculate', /^Try other equipment/);

    await typeText(/^Flow at \d+\sm$/, '1');
    await pressControl('Use this equipment');

    expect(getControl(/^Use PVC NBR 5648, 25 mm/)).toBeOnTheScreen();
  });

  it('empties the diameter of a standard size when the material changes', async () => {
    await renderDraft('hydraulics', SIZE_32_MM);

    await selectOption('Pipe material', 'Poly (HDPE)');

    expect(getField('Inner diameter')).toHaveDisplayValue('');
  });

  it('gives a head of 108.9 m at Petrolina after a change from 32 mm PVC to 32 mm poly', async () => {
    const region = await findBundledRegion('BR', 'Petrolina');
    await renderDraft('hydraulics', {
      ...SIZE_32_MM,
      region,
      staticHeadM: 42,
      drawdownM: 12,
      pipeLengthM: 800,
    });

    await selectOption('Pipe material', 'Poly (HDPE)');
    await pressControl(/Press to change/);
    await selectOption('Pipe series', 'PE100 SDR 11, 16 bar');
    await pressControls(/^32 mm,/, 'Calculate');

    expect(screen.getByText('108.9 m')).toBeOnTheScreen();
  });

  it('updates the status as a diameter is typed', async () => {
    await renderDraft('hydraulics', SIZE_32_MM);

    await typeText('Inner diameter', '20');

    expect(screen.getByText('Too narrow')).toBeOnTheScreen();
  });

  it('clears the size when a diameter is typed', async () => {
    const services = await renderDraft('hydraulics', SIZE_32_MM);

    await typeText('Inner diameter', '30');
    await pressControl('Calculate');

    const { input } = await getSingleProject(services);
    expect(input).toMatchObject({ pipeSizeId: null, pipeDiameterMm: 30 });
  });
});
