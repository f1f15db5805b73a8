import {
  type Language,
  type MessageKey,
  type MessageParams,
  type RefusalBody,
  message,
} from '@hrms/core';

interface Details {
  params?: MessageParams;
  /** The input that the message belongs beside. */
  field?: string;
  /** Further properties of the reply, such as the record that clashes. */
  extra?: Record<string, unknown>;
}

/** A "no" to the caller. Thrown inside a write, it undoes that write. */
export class Refusal extends Error {
  constructor(
    readonly status:
      400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 503,
    readonly code: MessageKey,
    readonly details: Details = {},
  ) {
    super(code);
  }

  explain(language: Language) {
    return message(language, this.code, this.details.params);
  }

  body(language: Language): RefusalBody {
    const {field, extra} = this.details;
    const sentence = this.explain(language);
    return {
      code: this.code,
      message: sentence,
      ...(field && {fields: {[field]: sentence}}),
      ...extra,
    };
  }
}

/** Nothing was done, and the same call is worth sending again shortly. */
export const busy = (
  code: MessageKey,
  params: MessageParams = {},
  retryAfterSeconds = 2,
) => new Refusal(429, code, {params, extra: {retryAfterSeconds}});

export function found<Row>(row: Row | undefined | null): Row {
  if (row == null) throw new Refusal(404, 'not_found');
  return row;
}

/** What lies at the bottom of an error, in the words of whatever failed. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message;
}

/** Ends a command with one sentence that tells the operator what to do. */
export class OperatorError extends Error {}
