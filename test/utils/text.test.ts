import {
  appendSuffix,
  buildSearchKey,
  capitalizeFirstLetter,
  countCharacters,
  removeAccents,
  sortByLabel,
} from '@/utils/text';

describe('removeAccents', () => {
  it.each(['NFC', 'NFD'])('removes the accents of %s text', (form) => {
    expect(removeAccents('Poço São João, Ñuñoa, Güines'.normalize(form))).toBe(
      'Poco Sao Joao, Nunoa, Guines',
    );
  });
});

describe('buildSearchKey', () => {
  it.each([
    ['case and accents', 'SÃO JOÃO', 'sao joao'],
    ['spacing', '  Fort \u00A0 Worth ', 'Fort Worth'],
    ['hyphens', 'Winston-Salem', 'Winston Salem'],
    ['non-breaking hyphens', 'Winston\u2011Salem', 'Winston Salem'],
    ['quotation marks', '“Marfa”', 'Marfa'],
    ['direction marks', '\u200EMarfa\u202C', 'Marfa'],
    ['commas', 'Lubbock, Texas', 'Lubbock Texas'],
    ['the apostrophe style', 'Coeur d’Alene', "Coeur d'Alene"],
    ['a missing apostrophe', "O'Fallon", 'OFallon'],
  ])('ignores %s', (_difference, firstText, secondText) => {
    expect(buildSearchKey(firstText)).toBe(buildSearchKey(secondText));
  });

  it('keeps letters, digits and word boundaries', () => {
    expect(buildSearchKey('Poço 12')).toBe('poco 12');
  });
});

describe('capitalizeFirstLetter', () => {
  it.each([
    ['água do poço', 'Água do poço'],
    ['', ''],
  ])('converts %j to %j', (text, expected) => {
    expect(capitalizeFirstLetter(text)).toBe(expected);
  });
});

describe('sortByLabel', () => {
  it('ignores case and accents', () => {
    const items = ['Zacatecas', 'Ñuble', 'bahia', 'Áncash'].map((label) => ({ label }));

    expect(sortByLabel(items).map(({ label }) => label)).toEqual(['Áncash', 'bahia', 'Ñuble', 'Zacatecas']);
  });

  it('does not mutate its argument', () => {
    const items = [{ label: 'b' }, { label: 'a' }];

    sortByLabel(items);

    expect(items).toEqual([{ label: 'b' }, { label: 'a' }]);
  });
});

describe('countCharacters', () => {
  it('counts a surrogate pair as one character', () => {
    expect(countCharacters('Well 💧')).toBe(6);
  });
});

describe('appendSuffix', () => {
  it('keeps a text that fits exactly', () => {
    expect(appendSuffix('Well A', ' (copy)', 13)).toBe('Well A (copy)');
  });

  it('truncates the text to maxLength and keeps the suffix', () => {
    expect(appendSuffix('x'.repeat(60), ' (copy)', 60)).toBe(`${'x'.repeat(53)} (copy)`);
  });

  it('drops a space that truncation leaves at the end', () => {
    expect(appendSuffix('Well A', ' (copy)', 12)).toBe('Well (copy)');
  });

  it('does not split a surrogate pair', () => {
    expect(appendSuffix('💧💧💧💧', ' (copy)', 10)).toBe('💧💧💧 (copy)');
  });
});
