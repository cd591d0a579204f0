import * as v from 'valibot';

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** Returns undefined, which JSON cannot express, when `text` does not parse. */
export function parseJson(text: string): unknown {
  const result = v.safeParse(jsonSchema, text);
  return result.success ? result.output : undefined;
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Validates `record`, replacing each invalid or missing field with its entry in `fallbacks`.
 * `value` is null when an invalid field has no fallback.
 */
export function parseRecord<Value>(
  schema: v.GenericSchema<unknown, Value>,
  record: unknown,
  fallbacks: Record<string, unknown>,
): { value: Value | null; isDamaged: boolean } {
  const result = v.safeParse(schema, record);
  if (result.success) return { value: result.output, isDamaged: false };
  if (!isRecord(record)) return { value: null, isDamaged: true };

  const invalidFields = result.issues.map((issue) => String(issue.path?.[0].key));
  const replacements = Object.fromEntries(invalidFields.map((field) => [field, fallbacks[field]]));
  const repaired = v.safeParse(schema, { ...record, ...replacements });
  if (!repaired.success) return { value: null, isDamaged: true };
  // Replacing an absent or null field loses nothing.
  const isDamaged = invalidFields.some((field) => (record[field] ?? null) !== null);
  return { value: repaired.output, isDamaged };
}
