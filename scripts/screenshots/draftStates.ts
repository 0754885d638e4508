import type { CropType } from '@/constants/crops';
import type { AppPage } from '../browser/AppPage';
import type { ScreenState } from './ScreenState';

type Step = (app: AppPage) => Promise<void>;

function chainSteps(...steps: Step[]): Step {
  return async (app) => {
    for (const step of steps) await step(app);
  };
}

const openSite: Step = (app) => app.pressControl(app.t('projects.new'));
const fillSite: Step = (app) => app.fillSite();
const openRegionSearch: Step = (app) => app.openRegionSearch('BR');
const openDemand: Step = (app) => app.openDemand();
const openHydraulics: Step = (app) => app.openHydraulics();
const pressNext: Step = (app) => app.pressControl(app.t('common.next'));
const pressCalculate: Step = (app) => app.pressControl(app.t('hydraulics.calculate'));
const openPipeSizes: Step = (app) =>
  app.page
    .getByRole('button', { name: new RegExp(`${app.t('pipes.title')}|${app.t('pipes.change')}`) })
    .tap();
const openLivestock = chainSteps(openDemand, (app) => app.pressControl(app.t('demandMethods.livestock')));
const fillHeads = chainSteps(openHydraulics, (app) =>
  app.fillFields({ pipeLengthM: '120', staticHeadM: '42' }),
);
const openWellSheet = chainSteps(openHydraulics, (app) => app.pressControl(app.t('well.borehole.open')));
const addUse: Step = (app) => app.pressControl(app.t('demand.add'));
const fillPeople: Step = async (app) => {
  await app.pressControl(app.t('demandMethods.people'));
  await app.fillFields({ personCount: '140' });
};

function addAnimal(animalType: string, headCount: string): Step {
  return async (app) => {
    await app.pressControl(app.t('demand.livestock.add'));
    await app.selectOption(app.t('demand.livestock.animal'), animalType);
    await app.fillFields({ headCount });
  };
}

function fillCrop(cropType: CropType, cropAreaHa: string): Step {
  return async (app) => {
    await app.openDemand();
    await app.pressControl(app.t('demandMethods.crop'));
    await app.selectOption(app.t('demand.crop.type'), cropType);
    await app.fillFields({ cropAreaHa });
  };
}

const fillThreeUses = chainSteps(
  fillCrop('tomato', '0.3'),
  addUse,
  (app) => app.waitForText(app.t('demand.position', { position: 2 })),
  (app) => app.pressControl(app.t('demandMethods.livestock')),
  addAnimal('sheepGoat', '300'),
  addUse,
  (app) => app.waitForText(app.t('demand.position', { position: 3 })),
  fillPeople,
);

/** The states of Site, Region, Demand and Hydraulics. */
export const DRAFT_STATES: Record<string, ScreenState> = {
  'site-empty': { prepare: openSite },
  'site-errors': { prepare: chainSteps(openSite, pressNext) },
  'site-filled': { prepare: fillSite, hasFullCapture: true },
  'site-fixed-month': {
    prepare: chainSteps(fillSite, (app) => app.selectOption(app.t('designMonth.label'), '10')),
  },
  'site-discard-dialog': { prepare: chainSteps(fillSite, (app) => app.pressControl(app.t('common.close'))) },
  'site-draft-save-failed': { url: '/?fail=saveDraft', prepare: fillSite },

  'region-empty-query': { prepare: openRegionSearch },
  'region-matches': {
    prepare: chainSteps(openRegionSearch, (app) => app.typeText(app.t('region.search'), 'petro')),
  },
  'region-no-match': {
    prepare: chainSteps(openRegionSearch, (app) => app.typeText(app.t('region.search'), 'xyz')),
  },
  'region-loading': { url: '/?pending=listRegions', prepare: openRegionSearch },
  'region-failed': { url: '/?fail=listRegions', prepare: openRegionSearch },

  'demand-direct-empty': { prepare: openDemand },
  'demand-direct': { prepare: chainSteps(openDemand, (app) => app.fillFields({ directVolumeM3: '6.6' })) },
  'demand-direct-litres': {
    prepare: chainSteps(openDemand, (app) => app.fillFields({ directVolumeM3: '3000' })),
  },
  'demand-unit-sheet': {
    prepare: chainSteps(openDemand, (app) =>
      app.pressControl(app.t('unitSelector.title', { field: app.t('fields.directVolumeM3.label') })),
    ),
  },
  'demand-months': {
    prepare: chainSteps(
      openDemand,
      fillPeople,
      (app) => app.pressControl(app.t('months.label')),
      (app) => app.page.getByRole('checkbox').first().tap(),
    ),
    hasFullCapture: true,
  },
  'demand-uncounted': {
    prepare: chainSteps(openLivestock, addAnimal('sheepGoat', '80'), fillPeople),
    hasFullCapture: true,
  },
  'demand-three-uses': { prepare: fillThreeUses, hasFullCapture: true },
  'demand-remove-dialog': {
    prepare: chainSteps(fillThreeUses, (app) =>
      app.pressControl(app.t('demand.remove.label', { position: 3 })),
    ),
  },
  'demand-livestock-empty': { prepare: chainSteps(openLivestock, pressNext) },
  'demand-livestock': {
    prepare: chainSteps(openLivestock, addAnimal('dairy', '50'), addAnimal('sheepGoat', '200')),
    hasFullCapture: true,
  },
  'demand-over-limit': { prepare: chainSteps(openLivestock, addAnimal('dairy', '25000')) },
  'demand-crop': { prepare: fillCrop('tableGrape', '2'), hasFullCapture: true },
  'demand-crop-other': { prepare: fillCrop('other', '2') },
  'demand-crop-disabled': { url: '/?scenario=missingEt0', prepare: openDemand },
  'demand-critical-month': { prepare: chainSteps(fillCrop('tableGrape', '2'), pressNext) },

  'hydraulics-empty': { prepare: openHydraulics },
  'hydraulics-recommendation': { prepare: fillHeads, hasFullCapture: true },
  'hydraulics-surface': {
    prepare: chainSteps(fillHeads, (app) => app.pressControl(app.t('sourceTypes.surface'))),
  },
  'hydraulics-short-pipe': {
    prepare: chainSteps(openHydraulics, (app) =>
      app.fillFields({ staticHeadM: '90', pipeLengthM: '5', pipeDiameterMm: '27.8' }),
    ),
    hasFullCapture: true,
  },
  'hydraulics-pipe-sizes': { prepare: chainSteps(fillHeads, openPipeSizes) },
  'hydraulics-no-pipe-size': {
    prepare: chainSteps(
      fillHeads,
      (app) => app.fillFields({ staticHeadM: '300', pipeLengthM: '5000' }),
      (app) => app.selectOption(app.t('hydraulics.material'), 'hdpe'),
      openPipeSizes,
    ),
  },
  'hydraulics-well-sheet': {
    prepare: chainSteps(openWellSheet, (app) =>
      app.fillFields({ waterDepthM: '55', tankHeightM: '5', tankDistanceM: '130', pumpingDepthM: '60' }),
    ),
  },
  'hydraulics-well-sheet-errors': {
    prepare: chainSteps(
      openWellSheet,
      (app) => app.fillFields({ waterDepthM: '1,500', wellYieldM3h: '4500' }),
      (app) => app.pressControl(app.t('well.confirm')),
    ),
    hasFullCapture: true,
  },
  'hydraulics-emitters': {
    prepare: chainSteps(
      fillCrop('tableGrape', '2'),
      pressNext,
      (app) => app.pressControl(app.t('common.continue')),
      (app) => app.pressControl(app.t('outlet.drip.name')),
      (app) => app.fillFields({ staticHeadM: '3', pipeLengthM: '80' }),
    ),
    hasFullCapture: true,
  },
  'hydraulics-number-errors': {
    prepare: chainSteps(fillHeads, (app) =>
      app.fillFields({ staticHeadM: '1.250', pipeLengthM: '1,500', pipeDiameterMm: '1' }),
    ),
    hasFullCapture: true,
  },
  'hydraulics-equipment-question': {
    url: '/projects/own-equipment?scenario=samples',
    prepare: chainSteps(
      (app) => app.pressControl(app.t('results.edit')),
      pressNext,
      (app) => app.waitForText(app.t('demand.add')),
      pressNext,
      (app) => app.fillFields({ staticHeadM: '60' }),
      pressCalculate,
    ),
  },
  'hydraulics-advanced-error': {
    prepare: chainSteps(
      fillHeads,
      (app) => app.pressControl(app.t('hydraulics.advanced')),
      (app) => app.fillFields({ derate: '1.2', drawdownM: '3' }),
    ),
    hasFullCapture: true,
  },
  'hydraulics-saving': { url: '/?pending=saveProject', prepare: chainSteps(fillHeads, pressCalculate) },
  'hydraulics-save-failed': {
    url: '/?fail=saveProject',
    prepare: chainSteps(fillHeads, pressCalculate),
  },
};
