import {
  type Language,
  type MessageKey,
  type RefusalBody,
  describeIssues,
  message,
} from '@hrms/core';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {DatabaseUnavailable} from '../database/store';
import {Refusal} from '../refusal';
import {JSON_TYPE} from './handlers';

export class InvalidInput extends Error {
  constructor(readonly issues: z.ZodError) {
    super('Invalid input');
  }
}

const MISREAD: Record<number, [Refusal['status'], MessageKey]> = {
  404: [404, 'not_found'],
  413: [413, 'too_large'],
  414: [404, 'not_found'],
  415: [415, 'wrong_content_type'],
};

const GUESSES: MessageKey[] = [
  'wrong_sign_in',
  'wrong_password',
  'bad_invite_code',
  'bad_reset_code',
];

export const languageOf = ({headers}: FastifyRequest): Language =>
  /^es\b/i.test(headers['accept-language'] ?? '') ? 'es' : 'en';

function describeInvalid({issues}: InvalidInput, language: Language) {
  const fields = describeIssues(issues, language);
  const [only, ...others] = Object.values(fields);
  const sentence =
    only && others.length === 0 ? only : message(language, 'invalid');
  return {code: 'invalid', message: sentence, fields};
}

/** For the log. A driver's other properties can hold people's details. */
export function describeError({
  name,
  message,
  stack = '',
  cause,
  code,
}: NodeJS.ErrnoException): {
  type: string;
  message: string;
  stack: string;
  code?: string;
  cause?: object;
} {
  return {
    type: name,
    message,
    stack,
    code,
    cause: cause instanceof Error ? describeError(cause) : undefined,
  };
}

/** How an error is answered and logged, as plain data that can leave a thread. */
export interface Failure {
  status: number;
  body: RefusalBody;
  /** A refusal that the operator should see. */
  suspicious?: boolean;
  fault?: ReturnType<typeof describeError>;
}

/** Throws what another thread has failed with. */
export class FailedElsewhere extends Error {
  constructor(readonly failure: Failure) {
    super(failure.body.code);
  }
}

/** Every failure leaves as `{code, message, fields?}`, in the caller's language. */
export function failureOf(
  error: Error & {statusCode?: number},
  language: Language,
): Failure {
  const refuse = (refusal: Refusal) => ({
    status: refusal.status,
    body: refusal.body(language),
  });
  if (error instanceof FailedElsewhere) return error.failure;
  if (error instanceof Refusal) {
    const {status, code} = error;
    const refusal = refuse(error);
    // A flood of calls must not become a flood of log lines.
    const lockedOut = status === 429 && !refusal.body.retryAfterSeconds;
    const suspicious = status === 403 || lockedOut || GUESSES.includes(code);
    return {...refusal, suspicious};
  }
  if (error instanceof InvalidInput)
    return {status: 422, body: describeInvalid(error, language)};
  if (error.statusCode && error.statusCode < 500) {
    return refuse(
      new Refusal(...(MISREAD[error.statusCode] ?? [400, 'unreadable'])),
    );
  }
  const fault = describeError(error);
  if (error instanceof DatabaseUnavailable)
    return {...refuse(new Refusal(503, 'unavailable')), fault};
  return {...refuse(new Refusal(500, 'server_fault')), fault};
}

export function sendFailure(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const language = request.caller?.language ?? languageOf(request);
  const {status, body, suspicious, fault} = failureOf(error, language);
  const route = request.routeOptions.url;
  if (suspicious) request.log.warn({route, code: body.code}, 'request refused');
  if (fault) request.log.error({err: fault, route}, 'request failed');
  if (body.retryAfterSeconds)
    reply.header('retry-after', body.retryAfterSeconds);
  // A download that failed before its first byte is still answered in JSON.
  return reply
    .removeHeader('content-disposition')
    .type(JSON_TYPE)
    .code(status)
    .send(body);
}
