/**
 * The most UTF-16 code units that any input holds, which keeps an oversized paste fast. It is twice the longest valid
 * text, 500 characters of two code units each, so only invalid text is truncated.
 */
export const MAX_INPUT_LENGTH = 2000;

/** True when an input may have dropped the end of `text`, which is then invalid whatever remains. */
export function isInputTruncated(text: string): boolean {
  return text.length >= MAX_INPUT_LENGTH;
}
