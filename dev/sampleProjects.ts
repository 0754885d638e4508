import { subDays } from 'date-fns/subDays';
import { BAR_PER_M } from '@/constants/conversions';
import {
  buildCropDemand,
  buildDirectDemand,
  buildEquipment,
  buildLivestockDemand,
  buildPeopleDemand,
  buildQuote,
  buildStandardPipe,
  buildWiring,
} from '@/scripts/exampleInputs';
import { sizeExample, type Example } from '@/scripts/sizeExample';
import type { Project } from '@/types/project';

// prettier-ignore
const SAMPLES_BY_ID: Record<string, Example> = {
  livestock: {
    name: 'Well A', regionQuery: 'Petrolina', countryCode: 'BR',
    demands: [buildLivestockDemand({ dairy: 50, sheepGoat: 200 })],
    staticHeadM: 42, drawdownM: 3, pipeLengthM: 120, ...buildStandardPipe('pvc', 'pvcMetric-32'),
  },
  crop: {
    name: 'North maize field', regionQuery: 'Pergamino', countryCode: 'AR', designMonthMode: 'critical',
    demands: [buildCropDemand({ cropType: 'maize', cropAreaHa: 2, irrigationMethod: 'furrow', activeMonths: [1, 2, 3, 10, 11, 12] })],
    staticHeadM: 25, drawdownM: 4, pipeLengthM: 200, ...buildStandardPipe('pvc', 'pvcPn10-110'),
  },
  overpressure: {
    name: 'Village tank', regionQuery: 'Ayacucho', countryCode: 'PE', demands: [buildPeopleDemand(200)],
    staticHeadM: 95, pipeLengthM: 1500, ...buildStandardPipe('hdpe', 'pe100Sdr17-40'),
  },
  matched: {
    name: 'Back paddock bore', regionQuery: 'Dubbo', countryCode: 'AU', demands: [buildLivestockDemand({ beef: 200 })],
    wellGeometry: { waterDepthM: 55, tankHeightM: 5, tankDistanceM: 130 },
    staticHeadM: 60, drawdownM: 5, pipeLengthM: 200, ...buildStandardPipe('hdpe', 'pe100Sdr11-50'),
  },
  surface: {
    name: 'River garden', regionQuery: 'Lima', countryCode: 'PE', demands: [buildDirectDemand(0.2)],
    sourceType: 'surface', staticHeadM: 6, pipeLengthM: 40, pipeDiameterMm: 20,
  },
  'out-of-range': {
    name: 'Ridge camp', regionQuery: 'Hermosillo', countryCode: 'MX', demands: [buildDirectDemand(60)],
    staticHeadM: 260, pipeLengthM: 900, ...buildStandardPipe('steel', 'steelSchedule40-3'),
  },
  deficit: {
    name: 'Community well', regionQuery: 'Canudos', countryCode: 'BR',
    demands: [
      buildPeopleDemand(140),
      buildLivestockDemand({ sheepGoat: 300 }),
      buildCropDemand({ cropType: 'tomato', cropAreaHa: 0.3, activeMonths: [6, 7, 8, 9, 10, 11] }),
    ],
    staticHeadM: 23, drawdownM: 28, pipeLengthM: 310, wellYieldM3h: 2.2, panelWp: 550, ...buildStandardPipe('pvc', 'pvcMetric-40'),
  },
  emitters: {
    name: 'Cherry orchard', regionQuery: 'Rancagua', countryCode: 'CL', designMonthMode: 'critical',
    demands: [buildCropDemand({ cropType: 'apple', cropAreaHa: 2, activeMonths: [1, 2, 3, 10, 11, 12] })],
    sourceType: 'surface', outletType: 'emitters', outletHeadM: 2 / BAR_PER_M,
    staticHeadM: 3, pipeLengthM: 80, ...buildStandardPipe('pvc', 'pvcPn10-90'),
  },
  'gravity-feed': {
    name: 'Onion plot', regionQuery: 'Arequipa', countryCode: 'PE', designMonthMode: 'critical',
    demands: [buildCropDemand({ cropType: 'onion', cropAreaHa: 0.25 })],
    wellGeometry: { waterDepthM: 15, tankHeightM: 3, tankDistanceM: 37 },
    staticHeadM: 18, pipeLengthM: 60, ...buildStandardPipe('pvc', 'pvcSchedule40-1.25'),
  },
  quoted: {
    name: 'Woolshed bore', regionQuery: 'Dubbo', countryCode: 'AU', demands: [buildLivestockDemand({ beef: 200 })],
    staticHeadM: 60, drawdownM: 5, pipeLengthM: 200, ...buildStandardPipe('hdpe', 'pe100Sdr11-50'),
    equipment: buildEquipment({ pumpFlowM3h: 2.06 }),
  },
  'own-equipment': {
    name: 'Homestead kit', regionQuery: 'Hughenden', countryCode: 'AU', demands: [buildDirectDemand(8)],
    wellGeometry: { waterDepthM: 75, tankHeightM: 12, tankDistanceM: 408 },
    staticHeadM: 87, pipeLengthM: 500, ...buildStandardPipe('hdpe', 'ruralPoly-2'),
    equipment: buildEquipment({ pumpFlowM3h: 1.2, panelCount: 3, tankVolumeM3: 5 }),
  },
};

const DAYS_BETWEEN_SAMPLES = 6;

/** The prices and the client are fictional. */
function addWiringAndQuote(project: Project): Project {
  const wiredProject = { ...project, wiring: buildWiring(project) };
  // prettier-ignore
  const unitPrices = {
    panel: 180, mounting: 95, pump: 2900, pipe: 5.2, cable: 14, safetyRope: 2.4, dryRunProbe: 85, checkValve: 60,
    tank: 5400, floatSwitch: 45,
  };
  const quote = {
    ...buildQuote(wiredProject, unitPrices),
    clientName: 'Glen Station',
    notes: 'Valid for 30 days. Freight included.',
    monthlyCostMinor: 40_000,
    customLines: [{ id: 'installation', description: 'Installation', quantity: 1, unitPriceMinor: 120_000 }],
  };
  return { ...wiredProject, quote };
}

/** Example inputs, sized by the real calculation on the real region data. */
export function buildSampleProjects(): Promise<Project[]> {
  return Promise.all(
    Object.entries(SAMPLES_BY_ID).map(async ([id, sample], index) => {
      const timestamp = subDays(new Date(), index * DAYS_BETWEEN_SAMPLES).toISOString();
      const project = await sizeExample(sample, id);
      return {
        ...(id === 'quoted' ? addWiringAndQuote(project) : project),
        createdAt: timestamp,
        updatedAt: timestamp,
      };
    }),
  );
}
