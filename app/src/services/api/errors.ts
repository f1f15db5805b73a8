import {fields, type RefusalBody} from '@hrms/core';
import {i18n} from 'lib/i18n';

/** Every failed call throws one. Its `message` is a sentence for a person. */
export class ApiError extends Error {
  /** 0 where no reply came. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  /** The whole refusal, with whatever else the route adds to it. */
  readonly body: RefusalBody;

  constructor(status: number, body: RefusalBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.body = body;
  }

  /** No network, a timeout, or a proxy with no server behind it. A write may still have arrived. */
  get offline() {
    return this.code === 'offline';
  }

  /** Set where the server was only busy and did nothing, unlike a lockout or a quota. */
  get retryAfterMs() {
    const seconds = this.body.retryAfterSeconds;
    return this.status === 429 && typeof seconds === 'number'
      ? seconds * 1000
      : undefined;
  }
}

export const unreachable = () =>
  new ApiError(0, {code: 'offline', message: i18n.t('common.error.offline')});

const unexpected = (status: number) =>
  new ApiError(status, {
    code: 'unexpected',
    message: i18n.t('common.error.unexpected'),
  });

export function refusalOf(status: number, body: unknown) {
  const {data} = fields.refusal.safeParse(body);
  if (data) return new ApiError(status, data);
  return status >= 502 ? unreachable() : unexpected(status);
}

export function asApiError(thrown: unknown) {
  if (thrown instanceof ApiError) return thrown;
  // Anything else is a fault in the app, which its developers should see.
  console.error(thrown);
  return unexpected(0);
}
