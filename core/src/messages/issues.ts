import type {z} from 'zod';
import {
  type Language,
  type MessageKey,
  type MessageParams,
  isMessageKey,
  message,
} from './message';

type Issue = z.core.$ZodIssue;

const MAX_ISSUES = 50;

const OUT_OF_RANGE = {
  string: {too_small: 'text_too_short', too_big: 'text_too_long'},
  array: {too_small: 'too_few', too_big: 'too_many'},
  number: {too_small: 'number_too_small', too_big: 'number_too_big'},
} as const;

const limitsOf = (origin: string) =>
  OUT_OF_RANGE[origin === 'string' || origin === 'array' ? origin : 'number'];

function explain(issue: Issue): [MessageKey, MessageParams?] {
  // A schema names its own message by giving the key as its error.
  if (isMessageKey(issue.message)) return [issue.message];
  switch (issue.code) {
    case 'too_small':
      return [limitsOf(issue.origin).too_small, {limit: Number(issue.minimum)}];
    case 'too_big':
      return [limitsOf(issue.origin).too_big, {limit: Number(issue.maximum)}];
    case 'invalid_value':
      return ['one_of', {values: issue.values.join(', ')}];
    case 'invalid_type':
      if (/received (undefined|null)$/.test(issue.message)) return ['required'];
      if (issue.expected === 'int') return ['not_a_whole_number'];
      return [issue.expected === 'number' ? 'not_a_number' : 'wrong_value'];
    default:
      return ['wrong_value'];
  }
}

/** The first message for each field that a schema refused, by dotted path. */
export function describeIssues(error: z.ZodError, language: Language) {
  const fields: Record<string, string> = {};
  for (const issue of error.issues.slice(0, MAX_ISSUES)) {
    fields[issue.path.join('.')] ??= message(language, ...explain(issue));
  }
  return fields;
}
