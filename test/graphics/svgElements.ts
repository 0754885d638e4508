type SvgElement = { attributes: Record<string, string>; text: string };

/** Matches a non-finite, missing or object value that was interpolated into a string. */
export const INVALID_VALUE_PATTERN = /NaN|Infinity|undefined|\bnull\b|\[object/;

/** The elements named `tagName`, in document order. `text` is not unescaped. */
export function listElements(svg: string, tagName: string): SvgElement[] {
  const matches = svg.matchAll(new RegExp(`<${tagName}\\s([^>]*)>([^<]*)`, 'g'));
  return Array.from(matches, ([, attributeSource, text]) => {
    const entries = Array.from(attributeSource.matchAll(/([\w-]+)="([^"]*)"/g), (match) => match.slice(1));
    return { attributes: Object.fromEntries(entries), text };
  });
}

export function listNumericAttributes(svg: string, tagName: string, attributeName: string): number[] {
  return listElements(svg, tagName).map(({ attributes }) => Number(attributes[attributeName]));
}

export function listTexts(svg: string): string[] {
  return listElements(svg, 'text').map(({ text }) => text);
}
