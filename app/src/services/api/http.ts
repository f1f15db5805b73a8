import {MINUTE_MS, routes, type RouteName, type RouteSpec} from '@hrms/core';
import axios from 'axios';
import {delay} from 'es-toolkit';
import {currentLanguage} from 'lib/i18n';
import {appendFile, type PickedFile} from '../device/files';
import {ApiError, refusalOf, unreachable} from './errors';
import {serverAddress} from './server';

export const TIMEOUT_MS = 15_000;

/** For an import, an export or an upload. */
export const LONG_TIMEOUT_MS = 120_000;

const BUSY_FOR_MS = 30_000;
const MAX_SPREAD = 4;

/** On a first morning thousands sign in at once, and each password takes its time. */
const SIGN_IN_BUSY_FOR_MS = 5 * MINUTE_MS;
const SIGN_INS: RouteName[] = [
  'login',
  'describeCode',
  'acceptInvite',
  'resetPassword',
];

export interface Call {
  params?: object;
  query?: object;
  body?: unknown;
  file?: PickedFile;
}

export interface CallOptions {
  timeoutMs?: number;
  /** For how long a busy server is tried again. */
  busyForMs?: number;
  /** From 0 to 1. */
  onUploadProgress?: (share: number) => void;
  /** A server other than the chosen one. */
  origin?: string;
}

const http = axios.create({validateStatus: null});

export function urlOf(name: RouteName, call: Call, origin = serverAddress()) {
  const params: Record<string, unknown> = {...call.params};
  const path = routes[name].path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(String(params[key])),
  );
  return http.getUri({url: `${origin}${path}`, params: call.query});
}

export const headersFor = (accessToken?: string) => ({
  'Accept-Language': currentLanguage(),
  ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
});

function formWith(file: PickedFile) {
  const form = new FormData();
  appendFile(form, 'file', file);
  return form;
}

type SendOptions = CallOptions & {accessToken?: string};

/** Tries again for as long as the server says that it is busy, within a time. */
export async function whileBusy<Value>(
  attempt: () => Promise<Value>,
  busyForMs = BUSY_FOR_MS,
) {
  const endsAt = Date.now() + busyForMs;
  for (let tries = 1; ; tries++) {
    try {
      return await attempt();
    } catch (error) {
      const asked = error instanceof ApiError && error.retryAfterMs;
      if (!asked) throw error;
      // Those who were refused together must not come back together.
      const waitMs = asked * (1 + Math.random() * Math.min(tries, MAX_SPREAD));
      if (Date.now() + waitMs > endsAt) throw error;
      await delay(waitMs);
    }
  }
}

const patienceFor = (name: RouteName) =>
  SIGN_INS.includes(name) ? SIGN_IN_BUSY_FOR_MS : BUSY_FOR_MS;

/** Calls a route of the contract with one token, and waits out a busy server. */
export const send = (name: RouteName, call: Call, options: SendOptions = {}) =>
  whileBusy(
    () => sendOnce(name, call, options),
    options.busyForMs ?? patienceFor(name),
  );

async function sendOnce(
  name: RouteName,
  call: Call,
  options: SendOptions,
): Promise<unknown> {
  const route: RouteSpec = routes[name];
  const {timeoutMs = TIMEOUT_MS, onUploadProgress} = options;
  const {file, body} = call;
  const {status, data} = await http
    .request<unknown>({
      method: route.method,
      url: urlOf(name, call, options.origin),
      // Android refuses to send a POST or a form that has no content type.
      data: file
        ? formWith(file)
        : route.method === 'POST'
          ? (body ?? {})
          : body,
      headers: {
        ...headersFor(options.accessToken),
        ...(file && {'Content-Type': 'multipart/form-data'}),
      },
      timeout: timeoutMs,
      onUploadProgress:
        onUploadProgress && (({progress}) => onUploadProgress(progress ?? 0)),
    })
    .catch(() => {
      throw unreachable();
    });
  if (status >= 300) throw refusalOf(status, data);
  if (status === 204) return undefined;
  // A Wi-Fi portal answers 200 with a page of its own.
  if (typeof data !== 'object') throw unreachable();
  return data;
}
