import { listMaterials } from '@/domain/quote/materials';
import {
  buildCropInput,
  buildDirectDemand,
  buildEquipment,
  buildProject,
  buildStandardPipe,
  buildWiring,
} from '@/test/fixtures/builders';
import type { Project } from '@/types/project';

function getQuantities(project: Project) {
  return Object.fromEntries(listMaterials(project).map(({ id, quantity }) => [id, quantity]));
}

it('lists the materials of a borehole with a tank', () => {
  expect(getQuantities(buildProject({ staticHeadM: 30, pipeLengthM: 60 }))).toEqual({
    panel: 2,
    mounting: 2,
    pump: 1,
    pipe: 60,
    cable: 50,
    safetyRope: 30,
    dryRunProbe: 1,
    checkValve: 1,
    tank: 1,
    floatSwitch: 1,
  });
});

it.each(['safetyRope', 'dryRunProbe'])('omits %s for a surface source', (id) => {
  expect(getQuantities(buildProject({ sourceType: 'surface' }))).not.toHaveProperty(id);
});

it.each(['tank', 'floatSwitch'])('omits %s for the emitters outlet', (id) => {
  expect(getQuantities(buildProject(buildCropInput({ outletType: 'emitters' })))).not.toHaveProperty(id);
});

it('splits the pipe at the wellhead for riserOverpressure', () => {
  const project = buildProject({
    demands: [buildDirectDemand(4)],
    wellGeometry: { waterDepthM: 75, tankHeightM: 12, tankDistanceM: 408 },
    staticHeadM: 87,
    pipeLengthM: 500,
    ...buildStandardPipe('hdpe', 'ruralPoly-2'),
  });

  expect(getQuantities(project)).toMatchObject({ riserPipe: 80, pipe: 420 });
});

it('takes the cable length from the wiring', () => {
  const project = buildProject();

  expect(getQuantities({ ...project, wiring: buildWiring(project, { cableLengthM: 120 }) }).cable).toBe(120);
});

it.each([
  { panelCount: 4, expectedCount: undefined },
  { panelCount: 6, expectedCount: 3 },
])('lists $expectedCount fuses for $panelCount panels in strings of two', ({ panelCount, expectedCount }) => {
  const project = buildProject({ equipment: buildEquipment({ panelCount }) });

  expect(getQuantities({ ...project, wiring: buildWiring(project) }).stringFuse).toBe(expectedCount);
});

it('lists nothing outside the preliminary range', () => {
  expect(listMaterials(buildProject({ demands: [buildDirectDemand(40)], staticHeadM: 250 }))).toEqual([]);
});
