import distance from 'damerau-levenshtein';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  codeKeyOf,
  freeCodes,
  halvesOf,
  nearlyMatches,
  checkManager,
  workforceOf,
} from '../../src/index.ts';

const SEEDED = {seed: 3, numRuns: 500};

test.each([
  [['ADMIN'], 'E001'],
  [['ADMIN', '007'], '008'],
  [['E9', 'E10', 'X500'], 'E11'],
  [['E999'], 'E1000'],
  [['2026-041/b', '2026-007/B'], '2026-042/b'],
])('E2 after %j comes %s', (taken, next) => {
  expect(freeCodes(taken)()).toBe(next);
});

test('E2 made codes are free, differ, and fit the field', () => {
  const code = fc.oneof(
    fc.stringMatching(/^[eE]?[09]{1,14}$/),
    fc.string({minLength: 1, maxLength: 50}),
  );
  fc.assert(
    fc.property(fc.array(code), (taken) => {
      const made = Array.from({length: 5}, freeCodes(taken));
      const keys = new Set(taken.map(codeKeyOf));
      expect(new Set([...keys, ...made.map(codeKeyOf)]).size).toBe(
        keys.size + 5,
      );
      expect(Math.max(...made.map(({length}) => length))).toBeLessThanOrEqual(
        50,
      );
    }),
    SEEDED,
  );
});

test('E4 exactly the members of a loop are refused, whatever else the workforce holds', () => {
  fc.assert(
    fc.property(
      fc.array(fc.option(fc.nat(7)), {minLength: 8, maxLength: 8}),
      (managers) => {
        const members = managers.map((manager, n) => ({
          id: `${n}`,
          role: 'manager',
          status: 'active',
          managerId: manager?.toString() ?? null,
        }));
        const workforce = workforceOf(members);
        members.forEach((member, n) => {
          let above = n;
          const inLoop = members.some(() => (above = managers[above]) === n);
          expect(Boolean(checkManager(workforce, member))).toBe(inLoop);
        });
      },
    ),
    SEEDED,
  );
});

test('E12 every name that is one slip away holds a half of the word, and is offered', () => {
  const word = fc.stringMatching(/^[abc]{3,6}$/);
  fc.assert(
    fc.property(word, word, (typed, name) => {
      if (name.includes(typed)) return;
      const slipped = distance(typed, name).steps === 1;
      expect(nearlyMatches([typed])(name)).toBe(slipped);
      const {start, end} = halvesOf(typed);
      if (slipped)
        expect(name.startsWith(start) || name.endsWith(end)).toBe(true);
    }),
    {...SEEDED, numRuns: 5000},
  );
});
