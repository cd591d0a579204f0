/** Android writes a value over 2 MB (1 MB on some phones) and then cannot read it. */
export const MAX_VALUE_BYTES = 256 * 1024;

const encoder = new TextEncoder();

export function getByteLength(text: string): number {
  return encoder.encode(text).length;
}

export function exceedsByteLimit(text: string, limitBytes = MAX_VALUE_BYTES): boolean {
  // A code unit takes at most three bytes, which spares a typical capture the encoding.
  return text.length * 3 > limitBytes && getByteLength(text) > limitBytes;
}

/** Splits `records`, in order, into the fewest arrays that each serialize within the limit. */
export function splitBySize<Element>(records: Element[]): Element[][] {
  if (!exceedsByteLimit(JSON.stringify(records))) return [records];

  const chunks: Element[][] = [];
  let freeBytes = 0;
  for (const record of records) {
    // One byte more for the comma or closing bracket that follows the record.
    const recordBytes = getByteLength(JSON.stringify(record)) + 1;
    if (recordBytes > freeBytes) {
      chunks.push([]);
      freeBytes = MAX_VALUE_BYTES - '['.length;
    }
    chunks.at(-1)?.push(record);
    freeBytes -= recordBytes;
  }
  return chunks;
}
