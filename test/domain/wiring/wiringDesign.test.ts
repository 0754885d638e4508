import {
  computeWiringDefaults,
  designCable,
  designStrings,
  isWiringStale,
} from '@/domain/wiring/wiringDesign';
import { buildEquipment, buildProject, buildRegion, buildWiring } from '@/test/fixtures/builders';

describe('computeWiringDefaults', () => {
  it('adds 20 m to the static head and the drawdown', () => {
    expect(computeWiringDefaults(buildProject({ staticHeadM: 60, drawdownM: 5 })).cableLengthM).toBe(85);
  });

  it('adds 20 m to the pump depth when wellGeometry is set', () => {
    const wellGeometry = { waterDepthM: 25, tankHeightM: 35, tankDistanceM: null };

    expect(
      computeWiringDefaults(buildProject({ wellGeometry, staticHeadM: 60, drawdownM: 5 })).cableLengthM,
    ).toBe(55);
  });

  it('rounds pumpKw up to 10 W', () => {
    // 2.5 m³/h at 30.2 m and 45% take 457 W.
    expect(computeWiringDefaults(buildProject()).motorPowerKw).toBe(0.46);
  });

  it.each([
    { monthlyTemperatureC: [26, 25, 22, 18, 13, 10, 9, 11, 14, 18, 21, 24], expectedC: -16 },
    { monthlyTemperatureC: undefined, expectedC: -40 },
  ])(
    'returns $expectedC °C for the temperatures $monthlyTemperatureC',
    ({ monthlyTemperatureC, expectedC }) => {
      const project = buildProject({ region: buildRegion({ monthlyTemperatureC }) });

      expect(computeWiringDefaults(project).minDesignTemperatureC).toBe(expectedC);
    },
  );
});

describe('designCable', () => {
  it.each([
    { countryCode: 'BR', expectedNames: ['10 mm²', '6 AWG'] },
    { countryCode: 'PE', expectedNames: ['10 mm²', '6 AWG'] },
    { countryCode: 'MX', expectedNames: ['6 AWG', '10 mm²'] },
  ] as const)('selects $expectedNames in $countryCode', ({ countryCode, expectedNames }) => {
    const project = buildProject({ region: buildRegion({ countryCode }) });

    const design = designCable(project, buildWiring(project, { motorPowerKw: 0.83, cableLengthM: 85 }));

    expect([design?.cable?.name, design?.alternativeCable?.name]).toEqual(expectedNames);
  });

  it('returns null without motorVoltageV', () => {
    const project = buildProject();

    expect(designCable(project, buildWiring(project, { motorVoltageV: null }))).toBeNull();
  });
});

it.each(['panelVocV', 'minVoltageV', 'maxVoltageV'])('designStrings returns null without %s', (field) => {
  const project = buildProject();

  expect(designStrings(project, buildWiring(project, { [field]: null }))).toBeNull();
});

it.each([
  { change: { name: 'Renamed' }, expected: false },
  { change: { equipment: buildEquipment({ panelCount: 6 }) }, expected: false },
  { change: { panelWp: 550 }, expected: true },
  { change: { staticHeadM: 60 }, expected: true },
])('isWiringStale returns $expected after the change $change', ({ change, expected }) => {
  expect(isWiringStale(buildProject(change), buildWiring(buildProject()))).toBe(expected);
});
