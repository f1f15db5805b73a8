import {
  type Language,
  type MessageKey,
  describeIssues,
  message,
} from '@hrms/core';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {DatabaseUnavailable} from '../database/store';
import {Refusal} from '../refusal';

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

/** Every failure leaves as `{code, message, fields?}`, in the caller's language. */
export function sendFailure(
  error: Error & {statusCode?: number},
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const language = request.caller?.language ?? languageOf(request);
  const refuse = (refusal: Refusal) =>
    reply.code(refusal.status).send(refusal.body(language));
  // A download that failed before its first byte is still answered in JSON.
  reply
    .removeHeader('content-disposition')
    .type('application/json; charset=utf-8');

  const route = request.routeOptions.url;
  if (error instanceof Refusal) {
    if (
      error.status === 403 ||
      error.status === 429 ||
      GUESSES.includes(error.code)
    ) {
      request.log.warn({route, code: error.code}, 'request refused');
    }
    return refuse(error);
  }
  if (error instanceof InvalidInput) {
    return reply.code(422).send(describeInvalid(error, language));
  }
  if (error.statusCode && error.statusCode < 500) {
    return refuse(
      new Refusal(...(MISREAD[error.statusCode] ?? [400, 'unreadable'])),
    );
  }
  request.log.error({err: error, route}, 'request failed');
  if (error instanceof DatabaseUnavailable)
    return refuse(new Refusal(503, 'unavailable'));
  return reply
    .code(500)
    .send({code: 'server_fault', message: message(language, 'server_fault')});
}
