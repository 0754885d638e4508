import { colors } from '@/constants/theme';
import { buildSchematicSvg, type Schematic } from '@/graphics/buildSchematicSvg';
import { INVALID_VALUE_PATTERN, listElements, listNumericAttributes, listTexts } from './svgElements';

const SCHEMATIC: Schematic = {
  layout: 'borehole',
  outlet: 'raisedTank',
  measurement: { value: '42 m', caption: 'static head' },
  panels: { value: '2 panels', caption: 'facing north' },
  pump: { value: '1.41 m³/h', caption: 'helical rotor pump' },
  tankLabel: '20 m³',
};

function countAccentStrokes(schematic: Schematic): number {
  const paths = listElements(buildSchematicSvg(schematic, 'screen'), 'path');
  return paths.filter(({ attributes }) => attributes.stroke === colors.accent).length;
}

function getLabelY(schematic: Schematic, label: string): number {
  const texts = listElements(buildSchematicSvg(schematic, 'screen'), 'text');
  return Number(texts.find(({ text }) => text === label)?.attributes.y);
}

describe('buildSchematicSvg', () => {
  describe.each(['screen', 'print'] as const)('for %s', (medium) => {
    it.each(['borehole', 'surfacePump', 'submergedInPond'] as const)(
      'has no invalid value in the %s layout',
      (layout) => {
        expect(buildSchematicSvg({ ...SCHEMATIC, layout }, medium)).not.toMatch(INVALID_VALUE_PATTERN);
      },
    );

    it('draws every label', () => {
      expect(new Set(listTexts(buildSchematicSvg(SCHEMATIC, medium)))).toEqual(
        new Set([
          '42 m',
          'static head',
          '2 panels',
          'facing north',
          '1.41 m³/h',
          'helical rotor pump',
          '20 m³',
        ]),
      );
    });
  });

  it('draws no text without labels', () => {
    expect(listTexts(buildSchematicSvg({ layout: 'borehole', outlet: 'raisedTank' }, 'screen'))).toEqual([]);
  });

  it.each(['staticHead', 'pipe'] as const)('adds an accent stroke when highlight is %s', (highlight) => {
    expect(countAccentStrokes({ ...SCHEMATIC, highlight })).toBeGreaterThan(countAccentStrokes(SCHEMATIC));
  });

  it('reduces the font size of a long tankLabel', () => {
    const [shortLabelSize, longLabelSize] = ['20 m³', '1,585,032 gal'].flatMap((tankLabel) =>
      listNumericAttributes(
        buildSchematicSvg({ layout: 'borehole', outlet: 'raisedTank', tankLabel }, 'screen'),
        'text',
        'font-size',
      ),
    );

    expect(longLabelSize).toBeLessThan(shortLabelSize);
  });
});

describe('the outlet', () => {
  it.each(['groundTank', 'field'] as const)('%s has no invalid value', (outlet) => {
    expect(buildSchematicSvg({ ...SCHEMATIC, outlet }, 'screen')).not.toMatch(INVALID_VALUE_PATTERN);
  });

  it('has plants only for field', () => {
    const outlets = (['raisedTank', 'groundTank', 'field'] as const).filter((outlet) =>
      buildSchematicSvg({ layout: 'borehole', outlet }, 'screen').includes(colors.plant),
    );

    expect(outlets).toEqual(['field']);
  });

  it.each([
    { outlet: 'groundTank', shapes: 'the borehole and the tank', expectedCount: 2 },
    { outlet: 'field', shapes: 'only the borehole', expectedCount: 1 },
  ] as const)('$outlet fills $shapes with water', ({ outlet, expectedCount }) => {
    const paths = listElements(buildSchematicSvg({ layout: 'borehole', outlet }, 'screen'), 'path');

    expect(paths.filter(({ attributes }) => attributes.fill === colors.water)).toHaveLength(expectedCount);
  });

  it('groundTank has its label below that of raisedTank', () => {
    expect(getLabelY({ ...SCHEMATIC, outlet: 'groundTank' }, '20 m³')).toBeGreaterThan(
      getLabelY(SCHEMATIC, '20 m³'),
    );
  });
});

describe('the depth labels', () => {
  const DEPTHS = { water: 'water at 35 m', pumping: 'pumping: 47 m', pump: 'pump at 52 m' };
  const BOREHOLE: Schematic = { layout: 'borehole', outlet: 'raisedTank', depths: DEPTHS };

  it.each(['pumping', 'pump'] as const)('have depths.%s below depths.water', (level) => {
    expect(getLabelY(BOREHOLE, DEPTHS[level])).toBeGreaterThan(getLabelY(BOREHOLE, DEPTHS.water));
  });

  it('omit depths.pumping when it is null', () => {
    const svg = buildSchematicSvg({ ...BOREHOLE, depths: { ...DEPTHS, pumping: null } }, 'screen');

    expect(listTexts(svg)).toEqual(['water at 35 m', 'pump at 52 m']);
  });
});
