import { z } from 'zod';
import { invalid } from './errors.js';

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const instant = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

/** Options for `refine` that give the refusal its own error code and a sentence to show. */
export const refusal = (code, message) => ({ error: message, params: { code }, abort: true });

export function parse(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;

  const [issue] = error.issues;
  const field = issue.path.join('.') || undefined;
  if (issue.params?.code) throw invalid(issue.params.code, issue.message, field);
  throw invalid('invalid_request', `${field ?? 'request'}: ${issue.message}`, field);
}
