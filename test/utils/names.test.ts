import { cleanLines, cleanName, isTextTooLong } from '@/utils/names';

describe('cleanName', () => {
  it.each([
    ['a zero-width space', '\u200B'],
    ['control characters', '\u0000\u0007\u001B\u009F'],
    ['joiners', '\u200D\u200C \u2060\u200D'],
    ['a byte order mark and a soft hyphen', '\uFEFF\u00AD'],
    ['a variation selector', '\uFE0F'],
    ['a Hangul filler and a blank Braille pattern', '\u3164\u2800'],
    ['tag characters', '\u{E0067}\u{E007F}'],
  ])('returns an empty string for only %s', (_, text) => {
    expect(cleanName(text)).toBe('');
  });

  it('removes invisible characters inside a word', () => {
    expect(cleanName('We\u200Bll \u202EA')).toBe('Well A');
  });

  it('collapses line breaks and repeated spaces', () => {
    expect(cleanName('  North\r\nmaize\t \u200B field ')).toBe('North maize field');
  });

  it.each([
    ['accented letters', 'Poço São João'],
    ['a combining accent', 'Jose\u0301'],
    ['a joined emoji with a skin tone', '\u{1F469}\u{1F3FD}\u200D\u{1F33E}'],
    ['an emoji with a variation selector', 'Sol \u2600\uFE0F'],
    ['a keycap', '1\uFE0F\u20E3'],
    ['a country flag', '\u{1F1E7}\u{1F1F7}'],
    ['a flag made of tags', '\u{1F3F4}\u{E0067}\u{E0062}\u{E0077}\u{E006C}\u{E0073}\u{E007F}'],
  ])('keeps %s', (_, text) => {
    expect(cleanName(text)).toBe(text);
  });
});

describe('isTextTooLong', () => {
  it.each([
    { text: 'abc', expected: false },
    { text: 'abcd', expected: true },
    { text: ' abc\u200B ', expected: false },
  ])('returns $expected for "$text" with a maxLength of 3', ({ text, expected }) => {
    expect(isTextTooLong(text, 3)).toBe(expected);
  });

  it('returns true for truncated input that is mostly spaces', () => {
    expect(isTextTooLong('a'.padEnd(2000), 3)).toBe(true);
  });
});

it('cleanLines keeps line breaks and at most one blank line in a row', () => {
  expect(cleanLines(' Terms \r\n\n\n\n30  days\n')).toBe('Terms\n\n30 days');
});
