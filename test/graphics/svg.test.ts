import { fonts } from '@/constants/theme';
import { buildSvgText } from '@/graphics/svg';
import { listTexts } from './svgElements';

const BOLD_TEXT = {
  text: '42 m',
  x: 0,
  y: 0,
  fontSize: 12,
  color: '#000000',
  anchor: 'start',
  isBold: true,
} as const;

describe('buildSvgText', () => {
  it('escapes the text', () => {
    expect(listTexts(buildSvgText({ ...BOLD_TEXT, text: '<a> & b' }, 'print'))).toEqual([
      '&lt;a&gt; &amp; b',
    ]);
  });

  it('selects the bundled bold font on screen', () => {
    expect(buildSvgText(BOLD_TEXT, 'screen')).toContain(`font-family="${fonts.bold}"`);
  });

  it('names no font family in print', () => {
    expect(buildSvgText(BOLD_TEXT, 'print')).not.toContain('font-family');
  });
});
