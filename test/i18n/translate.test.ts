import { createTranslate } from '@/i18n/translate';

describe('createTranslate', () => {
  it('keeps its language after another translator is created', () => {
    const translateToSpanish = createTranslate('es');

    createTranslate('pt');

    expect(translateToSpanish('projects.title')).toBe('Proyectos');
  });

  it.each([
    ['en', ['1 panel', '2 panels']],
    ['es', ['1 panel', '2 paneles']],
    ['pt', ['1 painel', '2 painéis']],
  ] as const)('selects the plural form by count in %s', (language, expected) => {
    const t = createTranslate(language);

    expect([1, 2].map((count) => t('plan.panelCount', { count }))).toEqual(expected);
  });

  it.each(['<b>"A" & B</b>', 'R$ 500', "$& $' $1 $$", '%{name}', '{{other}}'])(
    'interpolates the name %j literally',
    (name) => {
      expect(createTranslate('en')('projects.delete.title', { name })).toContain(`“${name}”`);
    },
  );
});
