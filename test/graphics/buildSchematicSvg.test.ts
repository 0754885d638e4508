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

  it('shrinks a long tank label', () => {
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
