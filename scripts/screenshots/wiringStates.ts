import type { AppPage } from '../browser/AppPage';
import type { ScreenState } from './ScreenState';

const EMPTY_WIRING = '/projects/matched/wiring?scenario=samples';
const SAVED_WIRING = '/projects/quoted/wiring?scenario=samples';

/** From Results, saves another pump and panel count, and returns to Results. */
export async function replacePump(app: AppPage): Promise<void> {
  await app.pressControl(app.t('equipment.own'));
  await app.pressControl(app.t('equipment.resetPart', { part: app.t('equipment.pump') }));
  await app.fillFields({ panelCount: '6' });
  await app.pressControl(app.t('equipment.use'));
}

function buildTypedState(url: string, texts: Parameters<AppPage['fillFields']>[0]): ScreenState {
  return { url, hasFullCapture: true, prepare: (app) => app.fillFields(texts) };
}

export const WIRING_STATES: Record<string, ScreenState> = {
  'wiring-empty': { url: EMPTY_WIRING, hasFullCapture: true },
  'wiring-complete': { url: SAVED_WIRING, hasFullCapture: true },
  'wiring-no-layout': buildTypedState(EMPTY_WIRING, {
    motorVoltageV: '24',
    cableLengthM: '300',
    panelVocV: '45.9',
    minVoltageV: '60',
    maxVoltageV: '150',
  }),
  'wiring-mismatch': buildTypedState(SAVED_WIRING, { motorPowerKw: '400', maxVoltageV: '100' }),
  'wiring-low-voltage': {
    url: SAVED_WIRING,
    hasFullCapture: true,
    async prepare(app) {
      await app.pressControl(app.t('wiring.circuits.threePhase'));
      await app.fillFields({ motorVoltageV: '380', cableLengthM: '30' });
    },
  },
  'wiring-invalid': buildTypedState(SAVED_WIRING, { motorVoltageV: '9', maxVoltageV: '50' }),
  'wiring-save-failed': buildTypedState(`${SAVED_WIRING}&fail=saveProject`, { maxVoltageV: '400' }),
  'wiring-out-of-range': { url: '/projects/out-of-range/wiring?scenario=samples' },
  'wiring-stale': {
    url: '/projects/quoted?scenario=samples',
    hasFullCapture: true,
    async prepare(app) {
      await replacePump(app);
      await app.pressControl(app.t('wiring.title'));
    },
  },
};
