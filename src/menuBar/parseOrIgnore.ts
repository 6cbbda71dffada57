import type { z } from 'zod';

/** Undefined when `json` is missing or `parse` rejects it. */
export function parseOrIgnore<Value>(
  json: string | null,
  parse: (json: string) => Value,
): Value | undefined {
  try {
    return json === null ? undefined : parse(json);
  } catch {
    return undefined;
  }
}

/** Undefined unless `json` matches `schema`. */
export function parseJson<Value>(
  json: string | null,
  schema: z.ZodType<Value>,
): Value | undefined {
  return parseOrIgnore(json, text => schema.parse(JSON.parse(text)));
}
