import fc from 'fast-check';
import {joined, nextToRead} from 'store/api/pages';

const SIZE = 5;

function pageOf(ids, cursor, round) {
  const rest = ids.filter((id) => id > (cursor ?? -1));
  const items = rest.slice(0, SIZE).map((id) => ({id}));
  const nextCursor = rest.length > SIZE ? items.at(-1).id : null;
  return {items, cursor, nextCursor, round};
}

/** Reads as a list does, until nothing is left to read. Gives the pages as shown. */
function settle(pages, ids, range, wantedCount = 1) {
  for (let reads = 0; reads < 100; reads++) {
    const shown = joined(pages);
    const place = nextToRead(shown, range, wantedCount);
    const cursor = shown[place - 1]?.nextCursor;
    if (!cursor) return {shown, reads};
    pages[place] = pageOf(ids, cursor, pages[0].round);
  }
  throw new Error('The list never stops reading');
}

function refreshed(before, after) {
  const pages = [pageOf(before, undefined, 1)];
  settle(pages, before, [0, Infinity], Infinity);
  return [pageOf(after, undefined, 2), ...pages.slice(1)];
}

const idsOf = (pages) => pages.flatMap(({items}) => items.map(({id}) => id));

test('a refresh reads only the pages in view, and keeps the rows above them', () => {
  const ids = Array.from({length: 200}, (_, index) => index + 1);
  const {shown, reads} = settle(refreshed(ids, ids), ids, [151, 158]);
  expect(reads).toBe(2);
  expect(idsOf(shown)).toEqual(ids);
});

test('whatever has changed, no row shows twice, and scrolling through gives the list as it is', () => {
  const ids = fc
    .uniqueArray(fc.integer({min: 1, max: 80}), {maxLength: 60, size: 'max'})
    .map((list) => list.sort((a, b) => a - b));
  fc.assert(
    fc.property(ids, ids, fc.nat(60), (before, after, row) => {
      const pages = refreshed(before, after);
      const inView = idsOf(settle(pages, after, [row, row + 5]).shown);
      expect(new Set(inView).size).toBe(inView.length);
      const {shown} = settle(pages, after, [0, Infinity], Infinity);
      expect(idsOf(shown)).toEqual(after);
    }),
    {seed: 7, numRuns: 300},
  );
});
