import { buildSvg } from './svg';

export const HEAD_BAR_HEIGHT = 14;
const SEGMENT_GAP = 2;
/** Keeps a small term visible. */
const MIN_SEGMENT_WIDTH = 3;

/** One bar divided in proportion to each term of the total dynamic head. */
export function buildHeadBarSvg(components: { headM: number; color: string }[], width: number): string {
  const segments = components.filter((component) => component.headM > 0);
  const totalHeadM = segments.reduce((sum, segment) => sum + segment.headM, 0);
  const proportionalWidth = width - segments.length * (MIN_SEGMENT_WIDTH + SEGMENT_GAP) + SEGMENT_GAP;

  const elements: string[] = [];
  let x = 0;
  for (const { headM, color } of segments) {
    const segmentWidth = MIN_SEGMENT_WIDTH + (headM / totalHeadM) * proportionalWidth;
    elements.push(
      `<rect x="${x}" width="${segmentWidth}" height="${HEAD_BAR_HEIGHT}" rx="3" fill="${color}"/>`,
    );
    x += segmentWidth + SEGMENT_GAP;
  }
  return buildSvg({ width, height: HEAD_BAR_HEIGHT }, elements);
}
