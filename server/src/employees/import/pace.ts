import {setImmediate} from 'node:timers/promises';
import {chunk} from 'es-toolkit';

const ITEMS_PER_TURN = 200;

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

/** The same, for work that is done on many items at once. */
export async function inParts<Item>(
  items: Item[],
  visit: (part: Item[]) => Promise<unknown>,
) {
  for (const part of chunk(items, ITEMS_PER_TURN)) {
    await visit(part);
    await setImmediate();
  }
}
