import { z } from 'zod';
import { ApiError } from './ApiError.js';

const MAX_REPORTED_ISSUES = 5;

export interface Issue {
  path: PropertyKey[];
  message: string;
}

export function formatIssue({ path, message }: Issue): string {
  return path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message;
}

export function isObject(
  value: unknown,
): value is Record<PropertyKey, unknown> {
  return typeof value === 'object' && value !== null;
}

export function getValueAtPath(root: unknown, path: PropertyKey[]): unknown {
  return path.reduce(
    (value, key) => (isObject(value) ? value[key] : undefined),
    root,
  );
}

export function createRequestError(
  issues: Issue[],
  refusedIds: string[] = [],
): ApiError {
  const message = issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(formatIssue)
    .join('; ');
  return new ApiError(
    'invalid_request',
    message,
    refusedIds.length > 0 ? { refusedIds } : {},
  );
}

export function parseRequest<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createRequestError(result.error.issues);
  }
  return result.data;
}

/** Returns the index of every key that also occurs earlier in `keys`. */
export function findDuplicateIndexes(keys: string[]): number[] {
  const seenKeys = new Set<string>();
  return keys.flatMap((key, index) => {
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate ? [index] : [];
  });
}
