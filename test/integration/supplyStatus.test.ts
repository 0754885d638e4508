import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import {
  buildDirectDemand,
  buildLivestockDemand,
  buildLivestockInput,
  buildProject,
  buildStandardPipe,
} from '@/test/fixtures/builders';

import { getControl, getLatestReportText, listScreenTexts } from './support/queries';
import { renderResults } from './support/renderApp';
import { pressControl, pressControls } from './support/user';

describe('the matched pump', () => {
  it('changes Dubbo from 1.57 kW and 5 panels to 0.83 kW and 4 in one tap', async () => {
    await renderResults(
      buildProject({
        region: await findBundledRegion('AU', 'Dubbo'),
        demands: [buildLivestockDemand({ beef: 200 })],
        staticHeadM: 60,
        drawdownM: 5,
        pipeLengthM: 200,
        ...buildStandardPipe('hdpe', 'pe100Sdr11-50'),
      }),
    );

    await pressControl('Use the matched pump');

    expect(screen.getByText('The pump is now 0.83 kW, with 4 panels.')).toBeOnTheScreen();
    expect(screen.queryByText('Use the matched pump')).not.toBeOnTheScreen();
  });

  it('is not offered for the Petrolina herd', async () => {
    const input = buildLivestockInput({
      staticHeadM: 42,
      drawdownM: 3,
      pipeLengthM: 120,
      pipeDiameterMm: 27.8,
    });

    await renderResults(buildProject({ ...input, region: await findBundledRegion('BR', 'Petrolina') }));

    expect(screen.getByText('2 panels, 800 Wp in all')).toBeOnTheScreen();
    expect(screen.queryByText('Use the matched pump')).not.toBeOnTheScreen();
  });
});

describe('24 m³/day from a 2.2 m³/h well at Canudos', () => {
  const STATUS = 'Not enough water: all year';

  async function renderCanudos() {
    return renderResults(
      buildProject({
        region: await findBundledRegion('BR', 'Canudos'),
        demands: [buildDirectDemand(24)],
        staticHeadM: 23,
        drawdownM: 28,
        pipeLengthM: 310,
        ...buildStandardPipe('pvc', 'pvcMetric-40'),
        wellYieldM3h: 2.2,
        panelWp: 550,
      }),
    );
  }

  it('reports the well as the limiting part', async () => {
    await renderCanudos();

    expect(screen.getByText(/The well is the limit/)).toBeOnTheScreen();
  });

  it('states on the pump card that the flow is lowered', async () => {
    await renderCanudos();

    expect(screen.getByText(/^The flow is lowered to what the source yields/)).toBeOnTheScreen();
  });

  it.each([
    { name: 'Results', controls: [] },
    { name: 'Compare', controls: [/^Compare/] },
    { name: 'Equipment', controls: [/^Try other equipment/] },
  ])('has a deficit on $name', async ({ controls }) => {
    await renderCanudos();

    await pressControls(...controls);

    expect(listScreenTexts()).toContain(STATUS);
    expect(screen.queryByText(/^Enough water/)).not.toBeOnTheScreen();
  });

  it('has a deficit on Projects', async () => {
    await renderCanudos();

    await pressControl('Back');

    expect(getControl(/^Well A,/)).toHaveTextContent(/Not enough water/);
  });

  it('has a deficit in the PDF', async () => {
    const services = await renderCanudos();

    await pressControl('Export PDF');

    expect(getLatestReportText(services)).toContain(STATUS);
  });
});

it.each([
  { town: 'Lima', countryCode: 'PE', volumeM3: 100, staticHeadM: 0, message: /^Check the lift$/ },
  { town: 'Lima', countryCode: 'PE', volumeM3: 0.2, staticHeadM: 6, message: /^The smallest solar pump/ },
  { town: 'Lima', countryCode: 'PE', volumeM3: 0.2, staticHeadM: 6, message: /^One panel of 50 W would do/ },
  { town: 'Homer, AK', countryCode: 'US', volumeM3: 2, staticHeadM: 30, message: /^Very little sun$/ },
] as const)(
  'shows $message for $volumeM3 m³/day at $staticHeadM m in $town',
  async ({ town, countryCode, volumeM3, staticHeadM, message }) => {
    const region = await findBundledRegion(countryCode, town);

    await renderResults(buildProject({ region, demands: [buildDirectDemand(volumeM3)], staticHeadM }));

    expect(listScreenTexts()).toContainEqual(expect.stringMatching(message));
  },
);
