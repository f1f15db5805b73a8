import {deepStrictEqual} from 'node:assert';
import {fields, routes} from '@hrms/core';

function routeFor(method, path) {
  const candidates = Object.values(routes).filter(
    (route) => route.method === method,
  );
  return (
    candidates.find((route) => route.path === path) ??
    candidates.find((route) =>
      new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(path),
    )
  );
}

/** Every reply of every test must be exactly what the contract promises. */
function checkContract(method, url, {status, body}) {
  if (status === 500)
    throw new Error(`${method} ${url.pathname} failed with 500`);
  const shape =
    status >= 400 ? fields.refusal : routeFor(method, url.pathname)?.reply;
  if (shape?.parse) deepStrictEqual(body, shape.parse(body));
}

async function send(url, method, payload, headers) {
  const isJson = payload !== undefined && !(payload instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {...(isJson && {'content-type': 'application/json'}), ...headers},
    body: isJson ? JSON.stringify(payload) : payload,
  });
  const json = response.headers.get('content-type')?.includes('json');
  // Not `response.json()`: under Jest its objects come from another realm, and equal nothing.
  const body = json
    ? JSON.parse(await response.text())
    : Buffer.from(await response.arrayBuffer());
  const reply = {status: response.status, headers: response.headers, body};
  checkContract(method, url, reply);
  return reply;
}

/**
 * Calls the API, as the holder of `signIn` if one is given. Each call gives
 * `{status, headers, body}`; under `.ok` it gives the body, or throws.
 */
export function createClient(baseUrl, signIn, headers = {}) {
  const client = {...signIn, id: signIn?.employee.id, url: baseUrl, ok: {}};
  const attempt = (method, path, payload) =>
    send(new URL(path, client.url), method, payload, {
      ...headers,
      ...(client.accessToken && {
        authorization: `Bearer ${client.accessToken}`,
      }),
    });

  // Tests move the clock, so an expired token is refreshed as the app would.
  async function call(method, path, payload) {
    const reply = await attempt(method, path, payload);
    if (reply.body.code !== 'not_signed_in' || !client.refreshToken)
      return reply;
    const renewed = await attempt('POST', '/auth/refresh', {
      refreshToken: client.refreshToken,
    });
    if (renewed.status !== 200) return renewed;
    Object.assign(client, renewed.body);
    return attempt(method, path, payload);
  }

  for (const name of ['get', 'post', 'put', 'patch', 'delete']) {
    client[name] = (path, payload) => call(name.toUpperCase(), path, payload);
    client.ok[name] = async (path, payload) => {
      const {status, body} = await client[name](path, payload);
      if (status >= 400)
        throw new Error(`${name} ${path}: ${status} ${JSON.stringify(body)}`);
      return body;
    };
  }
  return client;
}

/** A multipart body with one `file`. */
export function upload(content, name = 'file') {
  const form = new FormData();
  form.set('file', new Blob([content]), name);
  return form;
}
