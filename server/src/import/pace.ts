import {setImmediate} from 'node:timers/promises';

const ITEMS_PER_TURN = 500;

/** Visits every item, even ones added on the way, and lets other calls in between. */
export async function pacedEach<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => unknown,
) {
  let count = 0;
  for (const item of items) {
    const work = visit(item);
    if (work instanceof Promise) await work;
    if (++count % ITEMS_PER_TURN === 0) await setImmediate();
  }
}
