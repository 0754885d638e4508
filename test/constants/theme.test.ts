import { alertColors, badgeColors, colors } from '@/constants/theme';

type ColorName = keyof typeof colors;

/** WCAG 2 success criterion 1.4.3, level AA. */
const MIN_TEXT_CONTRAST = 4.5;

/** The backgrounds that the screens, the drawings and the report put behind each text colour. */
const BACKGROUNDS_BY_TEXT_COLOR: [text: ColorName, backgrounds: ColorName[]][] = [
  ['text', ['background', 'surface', 'surfaceRaised', 'destructive', 'water']],
  ['textSecondary', ['background', 'surface', 'surfaceRaised']],
  ['textMuted', ['background', 'surfaceRaised']],
  ['textError', ['background', 'surface']],
  ['accent', ['background', 'surface', 'surfaceRaised']],
  [
    'cardText',
    ['card', 'cardField', 'cardOption', 'selected', 'accent', 'accentLight', 'accentDark', 'chartDeficit'],
  ],
  ['cardTextSecondary', ['card', 'cardField', 'cardOption', 'selected']],
  ['cardTextError', ['card']],
];

/** The WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor: string, backgroundColor: string): number {
  const luminances = [textColor, backgroundColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('computeContrast', () => {
  it.each([
    ['#000000', 21],
    ['#767676', 4.54],
    ['#FF0000', 4],
  ])('returns the known ratio of %s on white', (textColor, expected) => {
    expect(computeContrast(textColor, '#FFFFFF')).toBeCloseTo(expected, 2);
  });
});

describe('text contrast', () => {
  it.each(
    BACKGROUNDS_BY_TEXT_COLOR.flatMap(([text, backgrounds]) =>
      backgrounds.map((background) => ({ text, background })),
    ),
  )('is at least 4.5:1 for $text on $background', ({ text, background }) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(badgeColors))('is at least 4.5:1 in the %s badge', (_tone, { text, background }) => {
    expect(computeContrast(text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each(Object.entries(alertColors))('in the %s banner', (_severity, { text, background }) => {
    it('is at least 4.5:1 for the title', () => {
      expect(computeContrast(colors.text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it('is at least 4.5:1 for the message', () => {
      expect(computeContrast(text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  it('is at least 4.5:1 in the info alert of the report', () => {
    expect(computeContrast(alertColors.info.background, colors.cardField)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
