const NEXT = 0;
const SERVED = 1;

export const newTurns = () =>
  new SharedArrayBuffer(2 * Int32Array.BYTES_PER_ELEMENT);

/**
 * Lets the threads that share `turns` write in the order in which they asked.
 * SQLite's own lock has no queue, so a busy thread would keep it from the rest.
 */
export function takeTurns(turns: SharedArrayBuffer) {
  const tickets = new Int32Array(turns);
  return async function inTurn<Value>(work: () => Value) {
    const mine = Atomics.add(tickets, NEXT, 1);
    let served;
    while ((served = Atomics.load(tickets, SERVED)) !== mine)
      await Atomics.waitAsync(tickets, SERVED, served).value;
    try {
      return await work();
    } finally {
      Atomics.add(tickets, SERVED, 1);
      Atomics.notify(tickets, SERVED);
    }
  };
}
