import escapeHtml from 'escape-html';
import { fonts } from '@/constants/theme';

/** The screen draws text in the bundled Inter. Print engines load no app fonts, so the report inherits the system's. */
export type SvgMedium = 'screen' | 'print';

type SvgText = {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  color: string;
  anchor: 'start' | 'middle' | 'end';
  isBold?: boolean;
};

/** The mean width of a bold digit or mark, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.58;

export function buildSvg({ width, height }: { width: number; height: number }, elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;
}

export function buildSvgText(
  { text, x, y, fontSize, color, anchor, isBold }: SvgText,
  medium: SvgMedium,
): string {
  const font =
    medium === 'screen'
      ? `font-family="${isBold ? fonts.bold : fonts.regular}"`
      : `font-weight="${isBold ? 700 : 400}"`;
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="${fontSize}" ${font} fill="${color}">${escapeHtml(text)}</text>`;
}

/** SVG text cannot wrap, so a long figure shrinks to fit `width`. */
export function fitFontSize(fit: { characterCount: number; width: number; maxFontSize: number }): number {
  return Math.min(fit.maxFontSize, fit.width / (fit.characterCount * CHARACTER_WIDTH_EM));
}
