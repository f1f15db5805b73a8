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

/** One subscriber has a whole IPv6 /64, so it counts as one address (A8). */
export function networkOf(address: string) {
  if (!address.includes(':') || address.includes('.')) return address;
  const [head = [], tail = []] = address
    .split('::')
    .map((half) => half.split(':').filter(Boolean));
  const zeros = Array(Math.max(0, 8 - head.length - tail.length)).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

const isLocal = ({headers, hostname}: FastifyRequest) =>
  isLoopback(hostname) && FORWARDING.every((name) => !(name in headers));

/** Plain HTTP is only for calls that start on this machine (A9). */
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
