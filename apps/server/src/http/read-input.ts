import type * as z from 'zod';
import { invalid } from './errors';

// Our own messages stand under a field in the app. Zod's do not say what they are about.
const ZOD_WORDING = /^(?:Invalid|Too) /;

/** Of a union's branches, the one that came closest is the one that the caller meant. */
function mainIssue(issues: z.core.$ZodIssue[]): Pick<z.core.$ZodIssue, 'path' | 'message'> {
  const [issue] = issues;
  if (issue?.code !== 'invalid_union' || !ZOD_WORDING.test(issue.message))
    return issue ?? { path: [], message: 'The request is not valid' };
  const [closest] = issue.errors.toSorted((a, b) => a.length - b.length);
  if (!closest)
    return issue;
  const inner = mainIssue(closest);
  return {
    path: [
      ...issue.path,
      ...inner.path,
    ],
    message: inner.message,
  };
}

/** Throws a 400 that names the first fault and its field. */
export function readInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(input);
  if (!error)
    return data;
  const { path, message } = mainIssue(error.issues);
  const field = path.join('.') || undefined;
  throw invalid(field && ZOD_WORDING.test(message)
    ? `${field}: ${message}`
    : message, field);
}
