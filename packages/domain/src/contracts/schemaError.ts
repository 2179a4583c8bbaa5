import type { z } from 'zod';

const MAX_VALUE_LENGTH = 60;

/** Describes the first issue by path and message. Includes the value if parsing used `reportInput`. */
export function describeSchemaError(error: z.ZodError): string {
  const [issue] = error.issues;
  if (issue === undefined) return error.message;
  const path = issue.path.join('.') || 'input';
  const value =
    issue.input === undefined
      ? ''
      : ` (value: ${JSON.stringify(issue.input).slice(0, MAX_VALUE_LENGTH)})`;
  return `${path}: ${issue.message}${value}`;
}
