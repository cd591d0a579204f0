/** White space, zero-width characters and the Hangul filler, none of which a reader can see. */
const INVISIBLE_TEXT = /^[\s\u200b-\u200d\u2060\u3164]*$/;

/** Returns the form of typed text that is measured and stored, or null when it is blank. */
export function normalizeText(text: string): string | null {
  return INVISIBLE_TEXT.test(text) ? null : text.trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return [...(normalizeText(text) ?? '')].length;
}
