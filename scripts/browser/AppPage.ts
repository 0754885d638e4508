import type { Browser, Locator, Page, ViewportSize } from 'playwright-core';
import type { NumberFieldName } from '@/constants/numberFields';
import { createTranslate, type Translate } from '@/i18n/translate';
import type { CountryCode } from '@/types/region';
import type { Language } from '@/types/settings';

const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES', pt: 'pt-PT' };
const SWIPE_STEP_COUNT = 10;
const SWIPE_STEP_PX = 14;
const SWIPE_HOLD_MS = 200;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

type BoundingBox = { x: number; y: number; width: number; height: number };
type Options = { origin: string; language: Language; viewport: ViewportSize };

/** Operates the dev entry's web build as a user would, for the end-to-end tests and the screenshots. */
export class AppPage {
  private constructor(
    readonly page: Page,
    readonly t: Translate,
  ) {}

  /** A touch device with empty storage. Its region is outside the supported countries, so none is preselected. */
  static async create(browser: Browser, { origin, language, viewport }: Options): Promise<AppPage> {
    const context = await browser.newContext({
      baseURL: origin,
      locale: LOCALES[language],
      viewport,
      deviceScaleFactor: 2,
      hasTouch: true,
    });
    return new AppPage(await context.newPage(), createTranslate(language));
  }

  /** Matches the whole accessible name, or its first comma-separated part. */
  getControl(name: string, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    const pattern = name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replace(/\s/g, '\\s');
    return this.page.getByRole(role, { name: new RegExp(`^${pattern}(,|$)`) }).last();
  }

  pressControl(name: string, role?: Parameters<Page['getByRole']>[0]): Promise<void> {
    return this.getControl(name, role).tap();
  }

  getInput(label: string): Locator {
    return this.page
      .locator('input:visible, textarea:visible')
      .and(this.page.getByLabel(label, { exact: true }))
      .last();
  }

  typeText(label: string, text: string): Promise<void> {
    return this.getInput(label).fill(text);
  }

  async fillFields(texts: Partial<Record<NumberFieldName, string>>): Promise<void> {
    for (const [field, text] of Object.entries(texts)) {
      await this.typeText(this.t(`fields.${field as NumberFieldName}.label`), text);
    }
  }

  async selectOption(label: string, value: string): Promise<void> {
    await this.getControl(label, 'combobox').selectOption(value);
  }

  waitForText(text: string): Promise<void> {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async measureControl(name: string): Promise<BoundingBox> {
    const box = await this.getControl(name).boundingBox();
    if (!box) throw new Error(`The control named "${name}" is not visible`);
    return box;
  }

  /** Sends real touch events; a mouse drag would also press the row. */
  async swipeLeft(name: string): Promise<void> {
    await this.getControl(name).evaluate((row) => row.scrollIntoView({ block: 'center' }));
    const box = await this.measureControl(name);
    const session = await this.page.context().newCDPSession(this.page);
    const start = { x: box.x + box.width - 30, y: box.y + box.height / 2 };
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
      const touchPoints = [{ x: start.x - step * SWIPE_STEP_PX, y: start.y }];
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
    // A release while moving is a fling, after which Chromium ignores the next tap.
    await this.page.waitForTimeout(SWIPE_HOLD_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** From Projects to the Region screen. */
  async openRegionSearch(countryCode: CountryCode, projectName = 'Well A'): Promise<void> {
    await this.pressControl(this.t('projects.new'));
    await this.typeText(this.t('site.name'), projectName);
    await this.selectOption(this.t('site.country'), countryCode);
    await this.pressControl(this.t('site.region'));
  }

  /** From Projects to a complete Site step in Petrolina, Brazil. */
  async fillSite(projectName?: string): Promise<void> {
    await this.openRegionSearch('BR', projectName);
    await this.typeText(this.t('region.search'), 'petro');
    await this.pressControl('Petrolina');
  }

  async openDemand(projectName?: string): Promise<void> {
    await this.fillSite(projectName);
    await this.pressControl(this.t('common.next'));
    await this.waitForText(this.t('demand.title'));
  }

  /** From Projects to the Hydraulics step, with a demand of 6.6 m³/day. */
  async openHydraulics(projectName?: string): Promise<void> {
    await this.openDemand(projectName);
    await this.fillFields({ directVolumeM3: '6.6' });
    await this.pressControl(this.t('common.next'));
  }
}
