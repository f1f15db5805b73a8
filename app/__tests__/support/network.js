import axios, {AxiosError} from 'axios';
import {device} from './device';

/** Every request that the app has made in this test, as `GET /home`. */
export const requests = [];

/** Steers the network from a test, beyond `device.setOnline`. */
export const network = {
  /** Requests for which this gives true are lost on the way. */
  loses: () => false,
  /** Shortens the app's timeouts by this factor. */
  timeScale: 1,
};

/** Stands in for the phone's XMLHttpRequest, which Jest lacks, and really calls the server. */
async function adapter(config) {
  const method = config.method.toUpperCase();
  const line = `${method} ${new URL(config.url).pathname}`;
  requests.push(line);
  if (device.online === false || network.loses(line)) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  // As on a phone, a form's content type gets its boundary from the platform.
  if (config.data instanceof FormData) config.headers.delete('Content-Type');
  const response = await fetch(config.url, {
    method,
    headers: config.headers.toJSON(),
    body: config.data,
    signal: AbortSignal.timeout(config.timeout * network.timeScale),
  });
  return {config, status: response.status, data: await response.text()};
}

axios.defaults.adapter = adapter;

beforeEach(() => {
  requests.length = 0;
  Object.assign(network, {loses: () => false, timeScale: 1});
});
