import escapeHtml from 'escape-html';

/** HTML that is already safe. Only `markup` and `trustMarkup` create it. */
export type Markup = { source: string };

type Content = string | Markup | Content[] | null | false;

function renderContent(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') return escapeHtml(content);
  return Array.isArray(content) ? content.map(renderContent).join('') : content.source;
}

/** A template tag that escapes every interpolated string, so that the user's text stays text. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    source: literals.reduce(
      (source, literal, index) => source + renderContent(contents[index - 1]) + literal,
    ),
  };
}

/** For the app's own SVG and CSS only. */
export function trustMarkup(source: string): Markup {
  return { source };
}
