import { screen } from '@testing-library/react-native';

import { en, pt } from '@/i18n/messages';
import { findBundledRegion } from '@/scripts/sizeExample';
import { buildDirectDemand, buildLivestockInput, buildProject } from '@/test/fixtures/builders';

import {
  getField,
  getLatestReportHtml,
  getLatestReportText,
  listMarkupTexts,
  listScreenTexts,
} from './support/queries';
import { renderApp, renderDraft, renderResults, restartApp } from './support/renderApp';
import { ROUTE_URLS, SAMPLE_DATA } from './support/routes';
import { createServices, getSingleProject } from './support/storedData';
import { fillFields, openLink, pressControl, pressControls, startProject, typeText } from './support/user';

function listMessages(translations: object): string[] {
  return Object.values(translations).flatMap((value) =>
    typeof value === 'string' ? value : listMessages(value),
  );
}

describe('switching to Portuguese in Settings', () => {
  const portugueseMessages = new Set(listMessages(pt));
  const englishMessages = new Set(listMessages(en).filter((message) => !portugueseMessages.has(message)));
  const expectedTexts: Record<(typeof ROUTE_URLS)[number], string> = {
    '/': 'Novo projeto',
    '/settings': 'Idioma',
    '/report-author': 'Nome da empresa',
    '/data-sources': 'Fontes de dados',
    '/draft/site': 'Nome do projeto',
    '/draft/region': 'Todo o país',
    '/draft/demand': 'Adicionar animal',
    '/draft/hydraulics': 'Hidráulica',
    '/projects/project-1': 'Altura manométrica total',
    '/projects/project-1/compare': 'Janeiro',
    '/projects/project-1/equipment': 'Tipo de bomba',
    '/projects/project-1/wiring': 'Cabo da bomba',
    '/projects/project-1/quote': 'Materiais e orçamento',
  };

  it.each(ROUTE_URLS)('translates %s at once', async (url) => {
    await renderApp({ services: createServices(SAMPLE_DATA), url: '/settings' });

    await pressControl('Português');
    await openLink(url);

    const texts = listScreenTexts();
    expect(texts).toContain(expectedTexts[url]);
    expect(texts.filter((text) => englishMessages.has(text))).toEqual([]);
  });

  it('translates the next PDF, with decimal commas', async () => {
    const services = await renderApp({ services: createServices(SAMPLE_DATA) });

    await pressControls('Settings', 'Português', 'Projetos', /^Well A,/, 'Exportar PDF');

    const texts = listMarkupTexts(getLatestReportHtml(services));
    expect(texts).toEqual(expect.arrayContaining(['Mês de projeto', '55,6 m³/dia']));
    expect(texts.filter((text) => englishMessages.has(text))).toEqual([]);
  });

  it('persists after a restart', async () => {
    const services = await renderApp({ url: '/settings' });

    await pressControl('Português');
    await restartApp(services);

    expect(screen.getByText('Novo projeto')).toBeOnTheScreen();
  });
});

describe('the first launch', () => {
  it.each([
    { languageCode: 'es', decimalSeparator: ',', expectedTexts: ['Carga dinámica total', '30,2 m'] },
    { languageCode: 'es', decimalSeparator: '.', expectedTexts: ['Carga dinámica total', '30.2 m'] },
    { languageCode: 'de', decimalSeparator: ',', expectedTexts: ['Total dynamic head', '30.2 m'] },
  ])(
    'shows $expectedTexts for languageCode $languageCode and decimalSeparator $decimalSeparator',
    async ({ expectedTexts, ...locale }) => {
      const project = buildProject();

      await renderApp({
        services: createServices({ projects: [project] }),
        url: `/projects/${project.id}`,
        locale,
      });

      expect(listScreenTexts()).toEqual(expect.arrayContaining(expectedTexts));
    },
  );
});

describe('US units', () => {
  const US_SETTINGS = { unitSystem: 'us' } as const;
  const METRIC_UNIT_PATTERN =
    /(?<![\p{L}’])(m|mm|m³|L|ha|bar|°C|(milli)?metres?|litres?|hectares?)(?!\p{L})/u;

  /** 2,500 gal/day, 235 ft, a drawdown of 45 ft, 600 ft of 1¼ in PVC and an 8 gpm well, in metric units. */
  async function buildMetricRanch() {
    return buildProject({
      region: await findBundledRegion('US', 'Fort Worth'),
      demands: [buildDirectDemand(9.4635)],
      staticHeadM: 71.628,
      drawdownM: 13.716,
      pipeLengthM: 182.88,
      pipeSizeId: 'pvcSchedule40-1.25',
      pipeDiameterMm: 35.05,
      wellYieldM3h: 1.817,
    });
  }

  function filterMetricTexts(texts: string[]): string[] {
    return texts.filter((text) => METRIC_UNIT_PATTERN.test(text));
  }

  it('gives a Fort Worth ranch the array of its metric equivalent', async () => {
    const services = createServices({ regions: 'bundled', settings: US_SETTINGS });
    await renderApp({ services });

    await startProject({ name: 'Ranch', country: 'United States', town: 'Fort Worth', division: 'Texas' });
    await typeText('Daily volume', '2500');
    await pressControls('Next', 'Advanced');
    await fillFields({ 'Static head': '235', Drawdown: '45', 'Pipe length': '600', 'Well yield': '8' });
    await pressControls(/Press to change/, /^1¼ in,/, 'Calculate');

    const { result } = await getSingleProject(services);
    expect(result.arrayWp).toBe((await buildMetricRanch()).result.arrayWp);
  });

  it.each([
    { name: 'Results', controls: [] },
    { name: 'Compare', controls: [/^Compare/] },
    { name: 'Equipment', controls: [/^Try other equipment/] },
    { name: 'Wiring', controls: [/^Wiring/] },
    { name: 'the quote', controls: [/^Materials and quote/] },
    { name: 'the people fields', controls: ['Edit', 'Next', 'People'] },
    { name: 'the well sheet', controls: ['Edit', 'Next', 'Next', 'Work it out from the well'] },
    { name: 'Demand', controls: ['Edit', 'Next'] },
    { name: 'Hydraulics', controls: ['Edit', 'Next', 'Next', 'Advanced'] },
    { name: 'the pipe size sheet', controls: ['Edit', 'Next', 'Next', /Press to change/] },
  ])('shows no metric unit for the ranch on $name', async ({ controls }) => {
    await renderResults(await buildMetricRanch(), { settings: US_SETTINGS });

    await pressControls(...controls);

    expect(filterMetricTexts(listScreenTexts())).toEqual([]);
  });

  it('prints no metric unit in the PDF of the ranch, outside the formulas', async () => {
    const services = await renderResults(await buildMetricRanch(), { settings: US_SETTINGS });

    await pressControl('Export PDF');

    const html = getLatestReportHtml(services).replace(
      /<(\w+) class="[^"]*\bformula\b[^"]*">.*?<\/\1>/gs,
      '',
    );
    expect(getLatestReportText(services)).toContain('2,500 gal/day');
    expect(filterMetricTexts(listMarkupTexts(html))).toEqual([]);
  });

  it('changes no stored value when a metric project is opened and saved', async () => {
    const project = buildProject(
      buildLivestockInput({ pipeDiameterMm: 27.8, drawdownM: 3, wellYieldM3h: 2.2, outletHeadM: 7 }),
    );
    const services = await renderResults(project, { settings: US_SETTINGS });

    await pressControls('Edit', 'Next', 'Next', 'Advanced', 'Calculate');

    const savedProject = await getSingleProject(services);
    expect(savedProject.updatedAt).not.toBe(project.updatedAt);
    expect(savedProject).toEqual({ ...project, updatedAt: savedProject.updatedAt });
  });
});

describe('a draft left through "Finish later"', () => {
  const expectedInput = {
    demands: [buildDirectDemand(1.125)],
    staticHeadM: 30,
    pipeLengthM: 50,
    pipeDiameterMm: 50,
    derate: 0.8,
  };

  async function typeVolumeAndOpenSettings(): Promise<void> {
    await typeText('Daily volume', '1.125');
    await pressControls('Back', 'Close', 'Finish later', 'Settings');
  }

  it('keeps its quantities when the units change', async () => {
    const services = await renderDraft('demand');
    await typeVolumeAndOpenSettings();

    await pressControls('US', 'Projects', 'Continue', 'Next');
    expect(getField('Daily volume')).toHaveDisplayValue('297.19');
    await pressControls('Next', 'Calculate');

    expect((await getSingleProject(services)).input).toMatchObject(expectedInput);
  });

  it('keeps its quantities when the language changes the decimal separator', async () => {
    const services = await renderDraft('demand');
    await typeVolumeAndOpenSettings();

    await pressControls('Português', 'Projetos', 'Continuar', 'Avançar');
    expect(screen.getByDisplayValue('1,125')).toBeOnTheScreen();
    await pressControls('Avançar', 'Calcular');

    expect((await getSingleProject(services)).input).toMatchObject(expectedInput);
  });
});
