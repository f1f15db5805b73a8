import {routes, type RouteName, type RouteSpec} from '@hrms/core';
import axios from 'axios';
import {currentLanguage} from 'lib/i18n';
import {appendFile, type PickedFile} from '../device/files';
import {refusalOf, unreachable} from './errors';
import {serverAddress} from './server';

export const TIMEOUT_MS = 15_000;

/** For an import, an export or an upload. */
export const LONG_TIMEOUT_MS = 120_000;

export interface Call {
  params?: object;
  query?: object;
  body?: unknown;
  file?: PickedFile;
}

export interface CallOptions {
  timeoutMs?: number;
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

/** One attempt at a route of the contract. */
export async function send(
  name: RouteName,
  call: Call,
  options: CallOptions & {accessToken?: string} = {},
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
