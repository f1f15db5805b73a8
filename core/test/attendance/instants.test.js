import fc from 'fast-check';
import {expect, test} from 'vitest';
import {isoInstant} from '../../src/index.ts';

test('an instant is written exactly as toISOString writes it', () => {
  const moments = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2200-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(moments, (moment) => {
      expect(isoInstant(moment.getTime())).toBe(moment.toISOString());
    }),
    {seed: 5, numRuns: 2000},
  );
});
