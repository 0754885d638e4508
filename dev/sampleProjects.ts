import { subDays } from 'date-fns/subDays';
import { CROP_KC } from '@/constants/crops';
import { DEFAULT_HYDRAULICS, DEFAULT_STORAGE_DAYS, EMPTY_DEMAND } from '@/constants/defaults';
import { sizeSystem } from '@/domain/sizeSystem';
import type { RegionRepository } from '@/services/RegionRepository';
import type { Project, ProjectInput } from '@/types/project';
import { createRegionSnapshot, loadCountryRegions, searchRegions } from '@/utils/regionSearch';

type RequiredField =
  'name' | 'countryCode' | 'demandMethod' | 'staticHeadM' | 'pipeLengthM' | 'pipeDiameterMm';
type Sample = { id: string; town: string } & Pick<ProjectInput, RequiredField> & Partial<ProjectInput>;

// prettier-ignore
const SAMPLES: Sample[] = [
  {
    id: 'livestock', name: 'Well A', town: 'Petrolina', countryCode: 'BR', demandMethod: 'livestock',
    livestockLines: [
      { id: 'dairy-line', animalType: 'dairy', headCount: 50, litresPerHead: 100 },
      { id: 'sheep-line', animalType: 'sheepGoat', headCount: 200, litresPerHead: 8 },
    ],
    staticHeadM: 42, drawdownM: 3, pipeLengthM: 120, pipeDiameterMm: 27.8, pipeSizeId: 'pvcMetric-32',
  },
  {
    id: 'crop', name: 'North maize field', town: 'Pergamino', countryCode: 'AR', demandMethod: 'crop',
    designMonthMode: 'critical', cropType: 'maize', cropKc: CROP_KC.maize, cropAreaHa: 2,
    irrigationMethod: 'furrow', irrigationMonths: [1, 2, 3, 10, 11, 12],
    staticHeadM: 25, drawdownM: 4, pipeLengthM: 200, pipeDiameterMm: 75.6, pipeSizeId: 'pvcMetric-85',
  },
  {
    id: 'overpressure', name: 'Village tank', town: 'Ayacucho', countryCode: 'PE', demandMethod: 'direct',
    directVolumeM3: 20, staticHeadM: 95, pipeLengthM: 1500,
    pipeMaterial: 'hdpe', pipeDiameterMm: 35.2, pipeSizeId: 'pe100Sdr17-40',
  },
  {
    id: 'deficit', name: 'Back paddock bore', town: 'Dubbo', countryCode: 'AU', demandMethod: 'livestock',
    designMonthMode: 'fixed', designMonth: 1,
    livestockLines: [{ id: 'beef-line', animalType: 'beef', headCount: 600, litresPerHead: 50 }],
    staticHeadM: 60, pipeLengthM: 70, pipeDiameterMm: 27.8, wellYieldM3h: 3,
  },
  {
    id: 'surface', name: 'River garden', town: 'Lima', countryCode: 'PE', demandMethod: 'direct',
    directVolumeM3: 8, sourceType: 'surface', staticHeadM: 6, pipeLengthM: 40, pipeDiameterMm: 50, panelWp: 100,
  },
  {
    id: 'out-of-range', name: 'Ridge camp', town: 'Hermosillo', countryCode: 'MX', demandMethod: 'direct',
    directVolumeM3: 60, staticHeadM: 260, pipeLengthM: 900, pipeMaterial: 'steel', pipeDiameterMm: 77.92,
  },
];

async function buildSampleProject(
  { id, town, ...sample }: Sample,
  date: Date,
  repository: RegionRepository,
): Promise<Project> {
  const { regionIndex } = await loadCountryRegions(repository, sample.countryCode, 'en');
  const region = createRegionSnapshot(searchRegions(regionIndex, { query: town, divisionId: null })[0]);
  const input: ProjectInput = {
    ...DEFAULT_HYDRAULICS,
    ...EMPTY_DEMAND,
    regionId: region.id,
    designMonthMode: 'lowest',
    designMonth: null,
    storageDays: DEFAULT_STORAGE_DAYS[sample.demandMethod],
    ...sample,
  };
  const timestamp = date.toISOString();
  return {
    id,
    input,
    region,
    result: sizeSystem(input, region),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Example inputs, sized by the real calculation on the real region data. */
export function buildSampleProjects(repository: RegionRepository): Promise<Project[]> {
  return Promise.all(
    SAMPLES.map((sample, index) => buildSampleProject(sample, subDays(new Date(), index * 6), repository)),
  );
}
