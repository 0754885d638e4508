import type { AppPage } from '../browser/AppPage';
import type { ScreenState } from './ScreenState';

const SAMPLES = '?scenario=samples';
const LIVESTOCK_RESULTS = `/projects/livestock${SAMPLES}`;

async function openDeleteDialog(app: AppPage): Promise<void> {
  await app.swipeLeft('North maize field');
  await app.pressControl(app.t('common.delete'));
}

async function leaveUnfinishedDraft(app: AppPage): Promise<void> {
  await app.fillSite('East trough');
  await app.pressControl(app.t('common.close'));
  await app.pressControl(app.t('draft.exit.finishLater'));
}

/** The states of launch, Projects, Results, Compare and Settings. */
export const PROJECT_STATES: Record<string, ScreenState> = {
  'launch-database-failed': { url: '/?fail=open' },
  'launch-newer-database': { url: '/?scenario=newerDatabase' },
  'launch-error-boundary': { url: `/${SAMPLES}&scenario=renderError` },
  'launch-unknown-route': { url: '/unknown' },

  'projects-empty': {},
  'projects-list': { url: `/${SAMPLES}` },
  'projects-loading': { url: '/?pending=listProjects' },
  'projects-read-failed': { url: '/?fail=listProjects' },
  'projects-regions-failed': { url: `/${SAMPLES}&fail=listCountries` },
  'projects-unreadable': { url: `/${SAMPLES}&scenario=unreadableRow&fail=loadDraft` },
  'projects-no-match': {
    url: `/${SAMPLES}`,
    prepare: (app) => app.typeText(app.t('projects.search'), 'vineyard'),
  },
  'projects-swiped': { url: `/${SAMPLES}`, prepare: (app) => app.swipeLeft('North maize field') },
  'projects-delete-dialog': { url: `/${SAMPLES}`, prepare: openDeleteDialog },
  'projects-delete-failed': {
    url: `/${SAMPLES}&fail=deleteProject`,
    async prepare(app) {
      await openDeleteDialog(app);
      await app.waitForText(app.t('projects.delete.message'));
      await app.pressControl(app.t('common.delete'));
    },
  },
  'projects-unfinished-draft': { url: `/${SAMPLES}`, prepare: leaveUnfinishedDraft },
  'projects-replace-draft-dialog': {
    async prepare(app) {
      await leaveUnfinishedDraft(app);
      await app.pressControl(app.t('projects.new'));
    },
  },

  'results-livestock': { url: LIVESTOCK_RESULTS, hasFullCapture: true },
  'results-crop': { url: `/projects/crop${SAMPLES}`, hasFullCapture: true },
  'results-overpressure': { url: `/projects/overpressure${SAMPLES}` },
  'results-deficit': { url: `/projects/deficit${SAMPLES}`, hasFullCapture: true },
  'results-surface': { url: `/projects/surface${SAMPLES}`, hasFullCapture: true },
  'results-out-of-range': { url: `/projects/out-of-range${SAMPLES}` },
  'results-loading': { url: `${LIVESTOCK_RESULTS}&pending=getProject` },
  'results-read-failed': { url: `${LIVESTOCK_RESULTS}&fail=getProject` },
  'results-not-found': { url: '/projects/unknown' },
  'results-matched-pump': { url: `/projects/matched${SAMPLES}`, hasFullCapture: true },
  'results-emitters': { url: `/projects/emitters${SAMPLES}`, hasFullCapture: true },
  'results-gravity-feed': { url: `/projects/gravity-feed${SAMPLES}` },
  'results-field-height-sheet': {
    url: `/projects/gravity-feed${SAMPLES}`,
    prepare: (app) => app.pressControl(app.t('outlet.drip.feedDirectly')),
  },
  'results-quoted': { url: `/projects/quoted${SAMPLES}`, hasFullCapture: true },
  'results-own-equipment': { url: `/projects/own-equipment${SAMPLES}`, hasFullCapture: true },
  'results-delete-dialog': {
    url: LIVESTOCK_RESULTS,
    prepare: (app) => app.pressControl(app.t('results.delete')),
  },
  'results-exporting': {
    url: `${LIVESTOCK_RESULTS}&pending=exportReport`,
    prepare: (app) => app.pressControl(app.t('results.export')),
  },
  'results-export-failed': {
    url: `${LIVESTOCK_RESULTS}&fail=exportReport`,
    prepare: (app) => app.pressControl(app.t('results.export')),
  },
  'results-pipe-fixed': {
    url: `/projects/overpressure${SAMPLES}`,
    prepare: (app) => app.pressControl(app.t('pipes.use', { size: 'PE100 SDR 11' })),
  },
  'results-us-units': {
    url: `/settings${SAMPLES}`,
    hasFullCapture: true,
    async prepare(app) {
      await app.pressControl(app.t('unitSystems.us.name'));
      await app.pressControl(app.t('projects.title'), 'tab');
      await app.pressControl('North maize field');
    },
  },

  'equipment-automatic': { url: `/projects/matched/equipment${SAMPLES}`, hasFullCapture: true },
  'equipment-own': { url: `/projects/own-equipment/equipment${SAMPLES}`, hasFullCapture: true },
  'equipment-invalid': {
    url: `/projects/matched/equipment${SAMPLES}`,
    prepare: (app) => app.fillFields({ pumpPowerKw: '200' }),
    hasFullCapture: true,
  },
  'equipment-out-of-range': { url: `/projects/out-of-range/equipment${SAMPLES}` },
  'equipment-save-failed': {
    url: `/projects/matched/equipment${SAMPLES}&fail=saveProject`,
    prepare: (app) => app.pressControl(app.t('equipment.use')),
  },

  'compare-months': { url: `/projects/crop/compare${SAMPLES}` },
  'compare-irrigation': {
    url: `/projects/crop/compare${SAMPLES}`,
    async prepare(app) {
      await app.pressControl(app.t('compare.tabs.irrigation'));
      await app.pressControl(app.t('irrigationMethods.drip.name'), 'radio');
    },
  },

  settings: { url: '/settings', hasFullCapture: true },
  'settings-load-failed': { url: '/settings?fail=loadSettings' },
  'settings-save-failed': {
    url: '/settings?fail=saveSettings',
    prepare: (app) => app.pressControl(app.t('unitSystems.us.name')),
  },
  'settings-data-sources': { url: '/data-sources' },
  'settings-report-author': {
    url: '/report-author',
    async prepare(app) {
      await app.typeText(app.t('reportAuthor.businessName'), 'Example Pumps');
      await app.typeText(app.t('reportAuthor.phone'), '+1 555 0100');
    },
  },
};
