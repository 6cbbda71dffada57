import {
  formatIssue,
  getValueAtPath,
  type Issue,
} from '../../core/validation.js';
import {
  MAX_BUNDLE_BYTES,
  scheduleBundleSchema,
  type ScheduleBundle,
} from '../../schemas/bundle.js';
import { checkBundle } from './checkBundle.js';
import { checkUnknownKeys } from './checks.js';

const MAX_REPORTED_ISSUES = 20;
const MAX_VALUE_LENGTH = 100;

function formatValue(value: unknown): string {
  const json = JSON.stringify(value) ?? 'nothing';
  return json.length > MAX_VALUE_LENGTH
    ? `${json.slice(0, MAX_VALUE_LENGTH)}…`
    : json;
}

function createBundleError(issues: Issue[], input: unknown): Error {
  const lines = issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(
      issue =>
        `${formatIssue(issue)} (found ${formatValue(getValueAtPath(input, issue.path))})`,
    );
  if (issues.length > lines.length) {
    lines.push(`and ${issues.length - lines.length} more`);
  }
  return new Error(['Invalid bundle:', ...lines].join('\n  '));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    // TextDecoder drops a byte order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new Error(`Invalid bundle: expected UTF-8 JSON (${String(cause)})`, {
      cause,
    });
  }
}

/** Throws an error that lists each invalid path with its value. */
export function parseBundle(bytes: Uint8Array): ScheduleBundle {
  const input = parseJson(bytes);
  const byteCount = Buffer.byteLength(JSON.stringify(input));
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `Invalid bundle: ${byteCount} bytes without whitespace exceed the limit of ${MAX_BUNDLE_BYTES}`,
    );
  }
  const result = scheduleBundleSchema.safeParse(input);
  if (!result.success) {
    throw createBundleError(result.error.issues, input);
  }
  const issues = [
    ...checkUnknownKeys(input, result.data),
    ...checkBundle(result.data),
  ];
  if (issues.length > 0) {
    throw createBundleError(issues, input);
  }
  return result.data;
}
