import { colors } from '@/constants/theme';
import { buildStringSvg } from '@/graphics/buildStringSvg';
import { INVALID_VALUE_PATTERN, listElements, listTexts } from './svgElements';

const DOTS_PER_ELLIPSIS = 3;

// Above four panels in series, or four strings, three are drawn and an ellipsis replaces the others.
describe.each([
  { seriesCount: 1, parallelCount: 1, panelCount: 1, ellipsisCount: 0 },
  { seriesCount: 2, parallelCount: 3, panelCount: 6, ellipsisCount: 0 },
  { seriesCount: 4, parallelCount: 4, panelCount: 16, ellipsisCount: 0 },
  { seriesCount: 5, parallelCount: 2, panelCount: 6, ellipsisCount: 2 },
  { seriesCount: 2, parallelCount: 5, panelCount: 6, ellipsisCount: 1 },
  { seriesCount: 18, parallelCount: 40, panelCount: 9, ellipsisCount: 4 },
])(
  'seriesCount $seriesCount and parallelCount $parallelCount',
  ({ panelCount, ellipsisCount, ...layout }) => {
    const { svg } = buildStringSvg(layout, 'Controller', 'screen');

    it(`has a drawn panel count of ${panelCount}`, () => {
      const panels = listElements(svg, 'rect').filter(({ attributes }) => attributes.fill === colors.accent);

      expect(panels).toHaveLength(panelCount);
    });

    it(`has an ellipsis count of ${ellipsisCount}`, () => {
      expect(listElements(svg, 'circle')).toHaveLength(ellipsisCount * DOTS_PER_ELLIPSIS);
    });

    it('has no invalid value', () => {
      expect(svg).not.toMatch(INVALID_VALUE_PATTERN);
    });
  },
);

it('draws controllerLabel', () => {
  const { svg } = buildStringSvg({ seriesCount: 2, parallelCount: 1 }, 'Controlador', 'print');

  expect(listTexts(svg)).toEqual(['Controlador']);
});
