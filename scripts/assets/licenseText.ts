/** Returns every copyright line of `licenseText`, one per line, or null if it has none. */
export function extractCopyright(licenseText: string): string | null {
  return licenseText.match(/^Copyright \(c\).*\S/gm)?.join('\n') ?? null;
}

/** Returns `licenseText` from `firstWords` on, which drops the header and its copyright line. */
export function extractTerms(licenseText: string, firstWords: string): string {
  const startIndex = licenseText.indexOf(firstWords);
  if (startIndex === -1) throw new Error(`licenseText must contain "${firstWords}"`);
  return licenseText.slice(startIndex);
}

/** Joins hard-wrapped lines, so that the text reflows at any width. Headings stay on their own. */
export function unwrapParagraphs(text: string): string {
  const horizontalRule = /^-+$/gm;
  const heading = /(?<=\n\n)[A-Z &]{1,30}$/gm;
  return text
    .replaceAll('\r\n', '\n')
    .replace(horizontalRule, '')
    .replace(heading, '$&\n')
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}
