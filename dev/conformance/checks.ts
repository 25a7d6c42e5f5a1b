import type { ValidateFunction } from 'ajv';
import { readFileSync } from 'node:fs';

/** `count` is the number of messages or test cases that were checked. */
export type CheckResult = { name: string; count: number; failures: string[] };

const MAX_REPORTED_ERRORS = 3;

export function readJson<Content = object>(file: string): Content {
  return JSON.parse(readFileSync(file, 'utf8'));
}

export function listSchemaErrors(validate: ValidateFunction, value: unknown): string[] {
  if (validate(value))
    return [];
  // A `oneOf` reports every branch, and the deepest errors belong to the branch that was meant.
  const errors = (validate.errors ?? []).toSorted((left, right) => right.instancePath.length - left.instancePath.length);
  return errors.slice(0, MAX_REPORTED_ERRORS).map(error => `${error.instancePath || JSON.stringify(value)} ${error.message}`);
}

/** Returns the descriptions of the rules that are false. */
export function listViolations(rules: Record<string, boolean>): string[] {
  return Object.keys(rules).filter(description => !rules[description]);
}

/** One result for each kind of message. An expected kind that the scenario never produced is a failure. */
export function groupByKind(vendorName: string, expectedKinds: string[], messages: { kind: string; failures: string[] }[]): CheckResult[] {
  const kinds = new Set([
    ...expectedKinds,
    ...messages.map(message => message.kind),
  ]);
  return Array.from(kinds, (kind) => {
    const matching = messages.filter(message => message.kind === kind);
    const failures = matching.length > 0
      ? matching.flatMap(message => message.failures)
      : ['The server sent no such message'];
    return { name: `${vendorName} ${kind}`, count: matching.length, failures };
  });
}
