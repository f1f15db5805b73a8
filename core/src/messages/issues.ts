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

function explainLimit(
  origin: string,
  limit: number,
  keys: [text: MessageKey, list: MessageKey, number: MessageKey],
): [MessageKey, MessageParams] {
  const index = origin === 'string' ? 0 : origin === 'array' ? 1 : 2;
  return [keys[index], {limit}];
}

function explain(issue: Issue): [MessageKey, MessageParams?] {
  // A schema names its own message by giving the key as its error.
  if (isMessageKey(issue.message)) return [issue.message];
  switch (issue.code) {
    case 'too_small':
      return explainLimit(issue.origin, Number(issue.minimum), [
        'text_too_short',
        'too_few',
        'number_too_small',
      ]);
    case 'too_big':
      return explainLimit(issue.origin, Number(issue.maximum), [
        'text_too_long',
        'too_many',
        'number_too_big',
      ]);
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
