import { createSqlJsDatabase } from '@/scripts/createSqlJsDatabase';
import { createProjectStore } from '@/services/device/createProjectStore';
import type { ProjectStore } from '@/services/ProjectStore';
import { createFakeProjectStore } from '@/test/fakes/createFakeProjectStore';
import {
  buildCropInput,
  buildLivestockDemand,
  buildLivestockInput,
  buildProject,
  buildQuote,
  buildRegion,
  buildWiring,
} from '@/test/fixtures/builders';
import { COMPLETE_INPUT } from '@/test/fixtures/completeInput';
import type { LivestockLine } from '@/types/demand';

const PIG_LINE: LivestockLine = { id: 'line-z', animalType: 'pig', headCount: 40, litresPerHead: 20 };
const HORSE_LINE: LivestockLine = { id: 'line-a', animalType: 'horse', headCount: 3, litresPerHead: 47.5 };

describe.each([
  { implementation: 'SQLite', createStore: () => createProjectStore(createSqlJsDatabase) },
  { implementation: 'fake', createStore: () => createFakeProjectStore() },
])('$implementation ProjectStore', ({ createStore }) => {
  let store: ProjectStore;

  async function listProjectIds() {
    const { summaries } = await store.listProjects();
    return summaries.map((summary) => summary.id);
  }

  beforeEach(async () => {
    store = createStore();
    await store.open();
  });

  describe('open', () => {
    it('is required before any other call', async () => {
      await expect(createStore().listProjects()).rejects.toThrow('ProjectStore.open has not resolved');
    });

    it('keeps the projects when called again', async () => {
      await store.saveProject(buildProject({ id: 'saved' }));

      await store.open();

      expect(await listProjectIds()).toEqual(['saved']);
    });
  });

  describe('getProject', () => {
    it('returns null for an unknown id', async () => {
      expect(await store.getProject('unknown')).toBeNull();
    });

    it.each([
      ['direct demand', buildProject()],
      ['livestock demand', buildProject(buildLivestockInput())],
      ['crop demand', buildProject(buildCropInput({ designMonthMode: 'critical' }))],
      ['every demand method and optional input', buildProject(COMPLETE_INPUT)],
      ['a fixed design month', buildProject({ designMonthMode: 'fixed', designMonth: 12 })],
      ['the optional hydraulics', buildProject({ pipeSizeId: 'pvcMetric-32', wellYieldM3h: 1.25 })],
      ['a full-precision float', buildProject({ staticHeadM: 100 / 3 })],
      ['no installation plan', buildProject({ pipeLengthM: 5000, pipeDiameterMm: 10 })],
      ['a region whose et0 is missing', buildProject({ region: buildRegion({ et0: undefined }) })],
      ['a region whose et0 is empty', buildProject({ region: buildRegion({ et0: [] }) })],
      ['a non-ASCII name', buildProject({ name: 'Poço "São João" 💧' })],
    ])('returns a project with %s as it was saved', async (_, project) => {
      await store.saveProject(project);

      expect(await store.getProject(project.id)).toEqual(project);
    });

    it.each([true, undefined] as const)(
      'returns an isPipeRecommended of %p as it was saved',
      async (isPipeRecommended) => {
        const project = buildProject({ pipeSizeId: 'pvcMetric-32', isPipeRecommended });

        await store.saveProject(project);

        expect((await store.getProject(project.id))!.input.isPipeRecommended).toBe(isPipeRecommended);
      },
    );

    it('returns the wiring and the quote as they were saved', async () => {
      const project = buildProject();
      const customLines = [
        { id: 'line-1', description: "'); DROP TABLE projects;--", quantity: 2.5, unitPriceMinor: 1e12 },
      ];
      const quote = { ...buildQuote(project, { pipe: 5.2 }), notes: 'Line 1\nLine 2', customLines };
      const wiring = buildWiring(project, { minDesignTemperatureC: -12 });

      await store.saveProject({ ...project, wiring, quote });

      expect(await store.getProject(project.id)).toEqual({ ...project, wiring, quote });
    });

    it('returns livestock lines in their saved order', async () => {
      const project = buildProject(
        buildLivestockInput({
          demands: [buildLivestockDemand({}, { livestockLines: [PIG_LINE, HORSE_LINE] })],
        }),
      );
      await store.saveProject(project);

      const storedProject = await store.getProject(project.id);

      expect(storedProject?.input.demands).toMatchObject([{ livestockLines: [PIG_LINE, HORSE_LINE] }]);
    });
  });

  describe('saveProject', () => {
    it('replaces the input, lines and result of an existing id', async () => {
      await store.saveProject(
        buildProject(
          buildLivestockInput({
            demands: [buildLivestockDemand({}, { livestockLines: [PIG_LINE, HORSE_LINE] })],
          }),
        ),
      );
      const editedProject = buildProject(
        buildLivestockInput({
          demands: [buildLivestockDemand({}, { livestockLines: [HORSE_LINE] })],
          staticHeadM: 80,
        }),
      );

      await store.saveProject(editedProject);

      expect(await store.getProject(editedProject.id)).toEqual(editedProject);
    });

    it('stores one project when called twice with one id', async () => {
      const project = buildProject({ id: 'repeated' });

      await Promise.all([store.saveProject(project), store.saveProject(project)]);

      expect(await listProjectIds()).toEqual(['repeated']);
    });

    it('leaves the original unchanged when a copy has the same line ids', async () => {
      const original = buildProject(buildLivestockInput());
      await store.saveProject(original);

      await store.saveProject({ ...original, id: 'copy' });

      expect(await store.getProject(original.id)).toEqual(original);
    });

    it('is unaffected by later mutation of its argument', async () => {
      const project = buildProject({ name: 'Saved' });
      await store.saveProject(project);

      project.input.name = 'Mutated';

      expect(await store.getProject(project.id)).toMatchObject({ input: { name: 'Saved' } });
    });
  });

  describe('listProjects', () => {
    it('returns an empty list for a new store', async () => {
      expect(await store.listProjects()).toEqual({ summaries: [], unreadableCount: 0 });
    });

    it('returns the summary of a project', async () => {
      const project = buildProject({ name: 'Well A', panelWp: 550 });
      await store.saveProject(project);

      const { summaries } = await store.listProjects();

      expect(summaries).toEqual([
        {
          id: project.id,
          name: 'Well A',
          countryCode: 'BR',
          location: expect.objectContaining({
            name: project.region.name,
            divisionName: project.region.divisionName,
          }),
          demandMethod: 'direct',
          firstAnimalType: null,
          arrayWp: project.result.arrayWp,
          warnings: project.result.warnings,
          installationPlan: project.result.installationPlan,
          panelWp: 550,
          updatedAt: project.updatedAt,
        },
      ]);
    });

    it('takes firstAnimalType from the first livestock line', async () => {
      await store.saveProject(
        buildProject(
          buildLivestockInput({
            demands: [buildLivestockDemand({}, { livestockLines: [PIG_LINE, HORSE_LINE] })],
          }),
        ),
      );

      expect(await store.listProjects()).toMatchObject({ summaries: [{ firstAnimalType: 'pig' }] });
    });

    it('orders by updatedAt, descending', async () => {
      await store.saveProject(buildProject({ id: 'may', updatedAt: '2026-05-01T00:00:00.000Z' }));
      await store.saveProject(buildProject({ id: 'june', updatedAt: '2026-06-01T00:00:00.000Z' }));
      await store.saveProject(buildProject({ id: 'april', updatedAt: '2026-04-01T00:00:00.000Z' }));

      expect(await listProjectIds()).toEqual(['june', 'may', 'april']);
    });

    it('lists the later insert first when updatedAt is equal', async () => {
      await store.saveProject(buildProject({ id: 'first' }));
      await store.saveProject(buildProject({ id: 'second' }));

      expect(await listProjectIds()).toEqual(['second', 'first']);
    });
  });

  describe('deleteProject', () => {
    it('removes only the given project', async () => {
      await store.saveProject(buildProject({ id: 'kept' }));
      await store.saveProject(buildProject({ id: 'deleted' }));

      await store.deleteProject('deleted');

      expect(await listProjectIds()).toEqual(['kept']);
    });

    it('resolves for an unknown id', async () => {
      await expect(store.deleteProject('unknown')).resolves.toBeUndefined();
    });
  });
});
