import { parseInteger } from '@/utils/parseInteger';

describe('parseInteger', () => {
  it.each(['50', '050', ' 50 '])('reads the digits of %j', (text) => {
    expect(parseInteger(text)).toEqual({ value: 50 });
  });

  it.each([
    ['1.500', 1500],
    ['1,500', 1500],
    ['1 500', 1500],
    ['1\u00A0500', 1500],
    ['100.000', 100_000],
    ['1,500,000', 1_500_000],
  ])('reads the grouped thousands of %j', (text, value) => {
    expect(parseInteger(text)).toEqual({ value });
  });

  it.each(['50.', '50,0', '50.00'])('accepts the zero fraction of %j', (text) => {
    expect(parseInteger(text)).toEqual({ value: 50 });
  });

  it.each(['2.5', '2,5', '1.50', '.5', '0.500', '1.500,5', '1500.500'])(
    'rejects the fraction of %j',
    (text) => {
      expect(parseInteger(text)).toEqual({ error: 'invalid' });
    },
  );

  it.each(['12abc', '1e3', '-3', '1 5', '15 00'])('rejects %j instead of reading a part of it', (text) => {
    expect(parseInteger(text)).toEqual({ error: 'invalid' });
  });

  it.each(['', '  '])('returns empty for %j', (text) => {
    expect(parseInteger(text)).toEqual({ error: 'empty' });
  });
});
