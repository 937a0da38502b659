import * as z from 'zod';

import { readIssue, type FieldIssue } from '#contract';

import { invalidInput } from '../basics/refusal';

/** The largest JSON body or socket packet. The largest that the app sends is about 20 kB. */
export const maxPayloadBytes = 256_000;

const maxDepth = 8;
const maxReportedIssues = 20;
const maxPathLength = 100;

/** Compiles a schema once into a function that gives the checked value or throws `INVALID_INPUT`. */
export function checkerFor<Value>(schema: z.ZodType<Value>): (input: unknown) => Value {
  const compiled = z.compile(schema);
  return (input) => {
    if (isDeeperThan(maxDepth, input)) {
      throw invalidInput({ path: '', issue: 'TOO_MANY', limit: maxDepth });
    }
    const result = compiled.safeParse(input);
    if (result.success) return result.data;
    throw invalidInput(...result.error.issues.flatMap(fieldIssues).slice(0, maxReportedIssues));
  };
}

function isDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((child) => isDeeperThan(depth - 1, child));
}

function fieldIssues(issue: z.core.$ZodIssue): FieldIssue[] {
  if (issue.code !== 'unrecognized_keys') {
    return [{ path: issue.path.join('.'), ...readIssue(issue.message) }];
  }
  return issue.keys.map((key) => ({
    path: [...issue.path, key].join('.').slice(0, maxPathLength),
    issue: 'UNKNOWN_FIELD',
  }));
}
