import { z } from 'zod';
import { getOrCreate } from '../domain/getOrCreate';
import definitions from './generated/definitions.json';
import type { Schemas } from './types';

const schemaCache = new Map<keyof Schemas, z.ZodType>();

/** The validator for a component of the server's OpenAPI file. */
export function getApiSchema<Name extends keyof Schemas>(
  name: Name,
): z.ZodType<Schemas[Name]> {
  return getOrCreate(schemaCache, name, () =>
    z.fromJSONSchema({
      $ref: `#/$defs/${name}`,
      $defs: definitions as Record<string, z.core.JSONSchema.JSONSchema>,
    }),
  ) as z.ZodType<Schemas[Name]>;
}
