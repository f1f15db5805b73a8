import {randomUUID} from 'node:crypto';
import {getEnvironmentData, setEnvironmentData} from 'node:worker_threads';
import {now} from './clock';

const SHARED_AS = 'hrms: latest id';
const COUNTER_BITS = 12n;

/** The millisecond and counter of the latest id, on any thread of this process. */
const latest =
  (getEnvironmentData(SHARED_AS) as BigInt64Array | undefined) ??
  new BigInt64Array(new SharedArrayBuffer(BigInt64Array.BYTES_PER_ELEMENT));
setEnvironmentData(SHARED_AS, latest);

function nextStamp() {
  const clock = BigInt(now()) << COUNTER_BITS;
  for (;;) {
    const last = Atomics.load(latest, 0);
    const stamp = clock > last ? clock : last + 1n;
    if (Atomics.compareExchange(latest, 0, last, stamp) === last) return stamp;
  }
}

/**
 * A version 7 UUID. Each sorts after those before it, so that lists page by id
 * alone and new rows land together in an index.
 */
export function newId() {
  const hex = nextStamp().toString(16).padStart(15, '0');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-7${hex.slice(12)}${randomUUID().slice(18)}`;
}
