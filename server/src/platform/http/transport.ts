import type {FastifyRequest} from 'fastify';
import {Refusal} from '../refusal';
import {type Settings, isLoopback} from '../settings';

const FORWARDING = [
  'forwarded',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
];

const isLocal = ({headers, hostname}: FastifyRequest) =>
  isLoopback(hostname) && FORWARDING.every((name) => !(name in headers));

/** A9: plain HTTP is only for calls that start on this machine. */
export function refuseUnsafeTransport(
  request: FastifyRequest,
  {publicUrl}: Settings,
) {
  if (publicUrl && request.protocol === 'https') return undefined;
  if (
    isLocal(request) &&
    isLoopback(request.socket.remoteAddress?.replace('::ffff:', '') ?? '')
  ) {
    return undefined;
  }
  // Load balancers check a node's health directly, without TLS.
  if (publicUrl && request.url === '/health') return undefined;
  return new Refusal(403, publicUrl ? 'https_only' : 'local_only');
}

export const securityHeaders = ({publicUrl}: Settings) => ({
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  ...(publicUrl && {'strict-transport-security': 'max-age=31536000'}),
});
