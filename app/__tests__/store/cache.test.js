import fc from 'fast-check';
import {cacheSlice} from 'store/cache/slice';

const keep = (cache, [key, length]) =>
  cacheSlice.reducer(
    cache,
    cacheSlice.actions.kept({
      key: `${key}`,
      name: 'getMe',
      at: 1,
      reply: 'x'.repeat(length),
    }),
  );

test('the cache stays within its limits, with one entry per read and the newest first', () => {
  const length = fc.oneof(
    {weight: 20, arbitrary: fc.nat(100)},
    fc.nat(190_000),
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(200), length), {
        minLength: 1,
        maxLength: 200,
        size: 'max',
      }),
      (replies) => {
        const cache = replies.reduce(keep, []);
        expect(cache[0].key).toBe(`${replies.at(-1)[0]}`);
        expect(new Set(cache.map(({key}) => key)).size).toBe(cache.length);
        expect(cache.length).toBeLessThanOrEqual(80);
        expect(JSON.stringify(cache).length).toBeLessThan(610_000);
      },
    ),
    {seed: 7, numRuns: 30},
  );
});

test('one huge reply is left out, and pushes nothing else out', () => {
  const cache = [
    ['holidays', 10],
    ['people', 10],
    ['people', 500_000],
  ].reduce(keep, []);
  expect(cache.map(({key}) => key)).toEqual(['holidays']);
});

test.each(['previewLeave', 'getServer', 'aRouteOfTomorrow'])(
  'a reply of %s, which is not listed, is neither kept nor taken from the device',
  (name) => {
    const entry = {key: name, name, at: 1, reply: {}};
    const {kept, loaded} = cacheSlice.actions;
    expect(cacheSlice.reducer([], kept(entry))).toEqual([]);
    expect(cacheSlice.reducer([], loaded([entry]))).toEqual([]);
  },
);
