import { en, es, pt } from '@/i18n/messages';
import {
  buildCropInput,
  buildDirectDemand,
  buildEquipment,
  buildProject,
  buildRegion,
} from '@/test/fixtures/builders';
import { listTexts } from '@/test/graphics/svgElements';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';
import { LANGUAGES } from '@/types/settings';
import { extractText, PETROLINA_PROJECT, renderPages, renderReport } from './fixtures';

describe('the summary page', () => {
  const { summary } = renderPages(PETROLINA_PROJECT);

  it.each([
    ['project name', 'Well A'],
    ['location', 'Petrolina, Pernambuco, Brazil'],
    ['date', /14(th)? March 2026/],
    ['array in Wp', '510 Wp'],
    ['array in kWp', '0.51 kWp'],
    ['panels', '2 × 400 W'],
    ['pump class', 'Helical rotor'],
    ['pump power in kW', '0.40 kW'],
    ['pump power in HP', '0.54 HP'],
    ['daily volume', '6.6 m³/day'],
    ['duty point', '1.41 m³/h at 47.4 m'],
    ['pipe velocity', '0.64 m/s'],
    // 2.725 × 6.6 m³ × 47.42 m ÷ 1000 ÷ 0.45 = 1.8952
    ['daily energy', '1.90 kWh/day'],
    ['tank volume', 'Tank of 20 m³'],
    ['panel direction', 'Face north'],
    ['supply chart', 'Water through the year'],
    ['coverage', 'Enough water in all 12 months'],
  ])('has the %s', (_content, expected) => {
    expect(summary).toMatch(expected);
  });

  it.each([
    /Total dynamic head:? 47\.4 m/,
    /Static head 42\.0 m/,
    /Drawdown 3\.0 m/,
    /Pipe friction 2\.2 m/,
    /Fittings \(10%\) 0\.2 m/,
  ])('has the head term %s', (expected) => {
    expect(summary).toMatch(expected);
  });

  it('has the labelled schematic as inline SVG', () => {
    const svgTexts = listTexts(renderReport({ project: PETROLINA_PROJECT })).map(normalizeSpaces);

    expect(svgTexts).toEqual(expect.arrayContaining(['42 m', '2 panels', '1.41 m³/h', '20 m³']));
  });

  it.each([
    ['en', /Design month:? June.* 4\.69 h.*ET0.* 5\.56 mm\/day/],
    ['es', /Mes de diseño:? Junio.* 4\.69 h.*ET0.* 5\.56 mm\/día/],
    ['pt', /Mês de projeto:? Junho.* 4,69 h.*ET0.* 5,56 mm\/dia/],
  ] as const)('states the design month with its PSH and ET0 in %s', (language, expected) => {
    expect(renderPages(PETROLINA_PROJECT, buildLocalizer({ language })).summary).toMatch(expected);
  });

  it('states a fixed design month', () => {
    const project = buildProject({ designMonthMode: 'fixed', designMonth: 1 });

    expect(renderPages(project).summary).toMatch(/Design month:? January.* 6\.00 h/);
  });

  it('prints "No data" when the region has no ET0', () => {
    const project = buildProject({ region: buildRegion({ et0: undefined }) });

    expect(renderPages(project).summary).toContain(`${en.figures.et0} No data`);
  });

  it('states the tank height that drippers need', () => {
    expect(renderPages(buildProject(buildCropInput())).summary).toContain(
      'the tank must stand 10 m above the field',
    );
  });

  it.each(LANGUAGES)('has the disclaimer in %s', (language) => {
    const text = extractText(renderReport({}, buildLocalizer({ language })));

    expect(text).toContain({ en, es, pt }[language].disclaimer.message);
  });
});

describe('the warnings on the summary page', () => {
  const { summary } = renderPages(
    buildProject({
      demands: [buildDirectDemand(20)],
      staticHeadM: 80,
      pipeDiameterMm: 20,
      wellYieldM3h: 2,
      equipment: buildEquipment({ pumpFlowM3h: 5 }),
    }),
  );

  it.each(['pipeOverpressure', 'exceedsWellYield', 'highVelocity', 'highFriction'] as const)(
    'put %s between the headline figures and the schematic',
    (code) => {
      const textBetween = summary.slice(summary.indexOf('20.0 m³/day'), summary.indexOf(en.schematic.north));

      expect(textBetween).toContain(en.warnings[code].title);
    },
  );

  it('name the recommended pipe once', () => {
    // NBR 5648 is rated for 7.5 bar, below the 8 bar of this well, so the size comes from PN10.
    expect(summary.match(/Recommended pipe: .*? bar/g)).toEqual([
      'Recommended pipe: PVC PN10, 40 mm, 10 bar',
    ]);
  });
});

describe('the summary page of an outOfRange result', () => {
  const { summary } = renderPages(buildProject({ demands: [buildDirectDemand(40)], staticHeadM: 250 }));

  it('prints the range warning first', () => {
    const [textBeforePipeWarning] = summary.split(en.warnings.pipeOverpressure.title);

    expect(textBeforePipeWarning).toMatch(/outside preliminary range/i);
  });

  it.each([en.results.panels, en.results.installation, en.supply.title, en.pump.request])(
    'omits %j',
    (text) => {
      expect(summary).not.toContain(text);
    },
  );
});

describe('the author on the summary page', () => {
  it.each([
    [{ businessName: 'Sol & Água', phone: '+55 87 5550-0100' }, 'Prepared by Sol & Água +55 87 5550-0100'],
    [{ businessName: 'Sol & Água', phone: '' }, 'Prepared by Sol & Água'],
    [{ businessName: '', phone: '5550-0100' }, 'Prepared by 5550-0100'],
  ])('is printed for %j', (author, expected) => {
    expect(extractText(renderReport({ author }))).toContain(expected);
  });

  it('is omitted when both fields are blank', () => {
    expect(renderReport({ author: { businessName: ' ', phone: '' } })).not.toContain('Prepared by');
  });
});
