import {once} from 'node:events';
import http from 'node:http';
import https from 'node:https';
import {text} from 'node:stream/consumers';

/** A request that `fetch` would not send: any Host header, any path, a private CA. */
export async function rawRequest(url, {body, ...options} = {}) {
  const request = (url.startsWith('https') ? https : http).request(url, {
    agent: false,
    ...options,
  });
  const [response] = await once(request.end(body), 'response');
  return {
    status: response.statusCode,
    headers: response.headers,
    text: await text(response),
  };
}

export const postJson = (value, headers) => ({
  method: 'POST',
  headers: {'content-type': 'application/json', ...headers},
  body: typeof value === 'string' ? value : JSON.stringify(value),
});
