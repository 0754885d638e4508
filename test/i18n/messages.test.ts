import { en, es, pt } from '@/i18n/messages';

type MessageTree = { [key: string]: string | MessageTree };
type Message = { key: string; text: string };

const PLACEHOLDER_PATTERN = /%\{\w+\}/g;
/** The characters that fit on one line of a half-width column. */
const MAX_COLUMN_LABEL_LENGTH = 18;

function listMessages(tree: MessageTree, prefix = ''): Message[] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? { key: prefix + key, text: value } : listMessages(value, `${prefix}${key}.`),
  );
}

function mapPlaceholdersByKey(tree: MessageTree): Record<string, Set<string>> {
  return Object.fromEntries(
    listMessages(tree).map(({ key, text }) => [key, new Set(text.match(PLACEHOLDER_PATTERN))]),
  );
}

describe.each(Object.entries({ en, es, pt }))('the %s messages', (_language, tree) => {
  const messages = listMessages(tree);

  it('include no empty text', () => {
    expect(messages.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  it('include no outer or repeated space', () => {
    expect(messages.filter(({ text }) => /^\s|\s\s|\s$/.test(text))).toEqual([]);
  });

  it('print a count as formattedCount, which has thousands separators', () => {
    expect(messages.filter(({ text }) => text.includes('%{count}'))).toEqual([]);
  });

  it('include no malformed placeholder', () => {
    expect(messages.filter(({ text }) => /[{}]/.test(text.replace(PLACEHOLDER_PATTERN, '')))).toEqual([]);
  });

  it.each(['countries', 'animals', 'crops', 'pipeSeries', 'pipeStatuses'] as const)(
    'give each of the %s a distinct name',
    (group) => {
      const names = Object.values(tree[group]);

      expect([...new Set(names)]).toEqual(names);
    },
  );

  it('keep the labels of side-by-side fields to one line', () => {
    const fields = [
      'headCount',
      'litresPerHead',
      'cropAreaHa',
      'staticHeadM',
      'pipeLengthM',
      'pipeDiameterMm',
    ] as const;
    const labels = [
      ...fields.map((field) => tree.fields[field].label),
      tree.demand.crop.irrigation,
      tree.hydraulics.material,
    ];

    expect(labels.filter((label) => label.length > MAX_COLUMN_LABEL_LENGTH)).toEqual([]);
  });

  it('name each head term as its input field does', () => {
    expect(tree.head).toMatchObject({
      static: tree.fields.staticHeadM.label,
      drawdown: tree.fields.drawdownM.label,
      outlet: tree.fields.outletHeadM.label,
    });
  });
});

describe.each(Object.entries({ es, pt }))('the %s translation', (_language, tree) => {
  it('has the keys and placeholders of the English messages', () => {
    expect(mapPlaceholdersByKey(tree)).toEqual(mapPlaceholdersByKey(en));
  });

  it('has no untranslated sentence', () => {
    const englishTexts = new Set(listMessages(en).map(({ text }) => text));

    expect(listMessages(tree).filter(({ text }) => /[.?]$/.test(text) && englishTexts.has(text))).toEqual([]);
  });
});
