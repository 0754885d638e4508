import { colors } from '@/constants/theme';
import { buildSunChart, buildSupplyChart, type Chart } from '@/graphics/monthlyCharts';
import { en } from '@/i18n/messages';
import { buildMonthlyValues, buildPlan } from '@/test/fixtures/buildPlan';
import { KIPNUK, PETROLINA } from '@/test/fixtures/bundledRegions';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';
import type { InstallationPlan } from '@/types/sizingResult';
import { INVALID_VALUE_PATTERN, listElements, listNumericAttributes, listTexts } from './svgElements';

const COLUMN_WIDTH = 30;
const FRAME = { width: 12 * COLUMN_WIDTH, height: 148, medium: 'screen' } as const;

function listMonthsWithAttribute({ svg }: Chart, name: string, value: string): number[] {
  return listElements(svg, 'rect').flatMap(({ attributes }, index) =>
    attributes[name] === value ? index + 1 : [],
  );
}

function listValueLabels({ svg }: Chart): string[] {
  return listTexts(svg).filter((text) => /\d/.test(text));
}

function listLegendLabels({ legend }: Chart): string[] {
  return legend.map(({ label }) => label);
}

describe('buildSunChart', () => {
  function buildChart(fixedMonth: number | null, region = PETROLINA, localizer = buildLocalizer()): Chart {
    return buildSunChart({ region, fixedMonth }, FRAME, localizer);
  }

  it('draws twelve bars in proportion to PSH', () => {
    const heights = listNumericAttributes(buildChart(null).svg, 'rect', 'height');

    expect(heights.map((height) => height / heights[0])).toEqual(
      PETROLINA.psh.map((psh) => expect.closeTo(psh / PETROLINA.psh[0], 2)),
    );
  });

  it('highlights only the lowest-sun month', () => {
    expect(listMonthsWithAttribute(buildChart(10), 'fill', colors.accent)).toEqual([6]);
  });

  it('highlights the earlier of two equal months', () => {
    const region = { ...PETROLINA, psh: buildMonthlyValues(6, { 5: 4, 7: 4 }) };

    expect(listMonthsWithAttribute(buildChart(null, region), 'fill', colors.accent)).toEqual([5]);
  });

  it('outlines the lowest-sun month and the fixed month', () => {
    expect(listMonthsWithAttribute(buildChart(10), 'stroke', colors.cardText)).toEqual([6, 10]);
  });

  it('names the fixed month in the legend', () => {
    expect(listLegendLabels(buildChart(10))).toContainEqual(expect.stringContaining('October'));
  });

  it('labels the bars with the decimal separator of the language', () => {
    const chart = buildChart(null, PETROLINA, buildLocalizer({ language: 'pt' }));

    expect(listValueLabels(chart).join(' ')).toBe('6,4 6,1 5,9 5,5 4,9 4,7 4,9 5,8 6,6 6,8 6,6 6,4');
  });

  it('labels the axis with the month initials of the language', () => {
    const { svg } = buildChart(null, PETROLINA, buildLocalizer({ language: 'es' }));

    const initials = listTexts(svg).filter((text) => /^[A-Z]$/.test(text));

    expect(initials.join('')).toBe('EFMAMJJASOND');
  });

  it('summarizes the months for screen readers', () => {
    expect(normalizeSpaces(buildChart(null).summary)).toMatch(
      /January 6\.37 h.*June 4\.69 h.*December 6\.41 h/,
    );
  });

  it('has finite coordinates for a subarctic winter', () => {
    expect(buildChart(12, KIPNUK).svg).not.toMatch(INVALID_VALUE_PATTERN);
  });
});

describe('buildSupplyChart', () => {
  const DESIGN_MONTH = 3;
  const WINTER_DEFICIT = { monthlySupplyM3Day: buildMonthlyValues(12, { 6: 7, 7: 9.9 }) };

  function buildChart(overrides: Partial<InstallationPlan> = {}, localizer = buildLocalizer()): Chart {
    return buildSupplyChart({ plan: buildPlan(overrides), designMonth: DESIGN_MONTH }, FRAME, localizer);
  }

  it('highlights the design month', () => {
    expect(listMonthsWithAttribute(buildChart(), 'fill', colors.accent)).toEqual([DESIGN_MONTH]);
  });

  it('colours the deficit months', () => {
    expect(listMonthsWithAttribute(buildChart(WINTER_DEFICIT), 'fill', colors.chartDeficit)).toEqual([6, 7]);
  });

  it('marks the deficit months with a character, so that colour is not the only signal', () => {
    const markers = listElements(buildChart(WINTER_DEFICIT).svg, 'text').filter(({ text }) => text === '!');

    expect(markers.map(({ attributes }) => Math.ceil(Number(attributes.x) / COLUMN_WIDTH))).toEqual([6, 7]);
  });

  it('uses the deficit colour for a design month with a deficit', () => {
    const chart = buildChart({ monthlySupplyM3Day: buildMonthlyValues(12, { [DESIGN_MONTH]: 7 }) });

    expect(listMonthsWithAttribute(chart, 'fill', colors.chartDeficit)).toEqual([DESIGN_MONTH]);
  });

  it('explains the deficit mark in the legend', () => {
    expect(listLegendLabels(buildChart(WINTER_DEFICIT))).toContain(en.supply.deficit);
  });

  it('omits the deficit from the legend when every month is supplied', () => {
    expect(listLegendLabels(buildChart())).not.toContain(en.supply.deficit);
  });

  it('draws the demand line only in months with demand', () => {
    const { svg } = buildChart({ monthlyDemandM3Day: buildMonthlyValues(0, { 2: 10, 3: 10 }) });

    expect(listElements(svg, 'path')).toHaveLength(2);
  });

  it('keeps the labels inside the frame when demand exceeds every supply', () => {
    const { svg } = buildChart({ monthlyDemandM3Day: buildMonthlyValues(10, { 1: 100 }) });

    expect(Math.min(...listNumericAttributes(svg, 'text', 'y'))).toBeGreaterThan(0);
  });

  it('has finite coordinates when the pump never starts', () => {
    expect(buildChart({ monthlySupplyM3Day: buildMonthlyValues(0) }).svg).not.toMatch(INVALID_VALUE_PATTERN);
  });

  it.each([
    [0.25, 'metric', '250', /^L /],
    [12.34, 'metric', '12.3', /^m³ /],
    [456.7, 'metric', '457', /^m³ /],
    [2400, 'metric', '2.4', /^Thousands of m³ /],
    [1, 'us', '264', /^gal /],
    [12, 'us', '3.2', /^Thousands of gal /],
  ] as const)(
    'labels %d m³ in %s units as %s, in the unit of the subtitle',
    (supplyM3, unitSystem, label, unit) => {
      const chart = buildChart(
        { monthlySupplyM3Day: buildMonthlyValues(supplyM3) },
        buildLocalizer({ unitSystem }),
      );

      expect([listValueLabels(chart)[0], chart.subtitle]).toEqual([label, expect.stringMatching(unit)]);
    },
  );
});
