import { buildHeadBarSvg } from '@/graphics/buildHeadBarSvg';
import { INVALID_VALUE_PATTERN, listElements, listNumericAttributes } from './svgElements';

const BAR_WIDTH = 1000;

function buildBar(headsM: number[]): string {
  const components = headsM.map((headM) => ({ headM, color: '#000000' }));
  return buildHeadBarSvg(components, BAR_WIDTH);
}

describe('buildHeadBarSvg', () => {
  it('divides the bar in proportion to the heads', () => {
    const [firstWidth, secondWidth] = listNumericAttributes(buildBar([30, 10]), 'rect', 'width');

    // The tolerance covers the gap and the minimum width of a segment.
    expect(firstWidth / secondWidth).toBeCloseTo(3, 1);
  });

  it('ends the last segment at the full width', () => {
    const [, , { attributes }] = listElements(buildBar([42, 3, 2.2]), 'rect');

    expect(Number(attributes.x) + Number(attributes.width)).toBeCloseTo(BAR_WIDTH, 6);
  });

  it('draws no segment for a head of 0', () => {
    expect(listElements(buildBar([30, 0, 1]), 'rect')).toHaveLength(2);
  });

  it('applies a minimum width to a head of 1 mm', () => {
    const [, smallWidth] = listNumericAttributes(buildBar([300, 0.001]), 'rect', 'width');

    expect(smallWidth).toBeGreaterThan(1);
  });

  it('has finite coordinates when every head is 0', () => {
    expect(buildBar([0, 0])).not.toMatch(INVALID_VALUE_PATTERN);
  });
});
