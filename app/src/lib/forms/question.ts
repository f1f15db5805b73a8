import {isEqual} from 'es-toolkit';
import type {Conflict} from './conflict';
import type {Edit} from './saving';

type Side = 'mine' | 'theirs';

interface Form<Values> {
  values: Values;
  describe: Edit<Values, unknown, unknown>['describe'];
  set: (field: keyof Values, value: Values[keyof Values]) => void;
  close: () => void;
}

/** A conflict in words, as `ConflictSheet` asks about it. */
export function questionOf<Values>(
  conflict: Conflict<Values>,
  {values, describe, set, close}: Form<Values>,
) {
  const base = describe(conflict.base);
  const mine = describe(conflict.mine, true);
  const theirs = describe(conflict.theirs);
  const chosen = (field: keyof Values): Side =>
    isEqual(values[field], conflict.theirs[field]) ? 'theirs' : 'mine';
  return {
    close,
    taken: conflict.taken.map((field) => {
      const [label, from] = base[field];
      return {label, from, to: theirs[field][1]};
    }),
    contested: conflict.contested.map((field) => {
      const [label, text] = mine[field];
      const fields = conflict.decided.includes(field)
        ? conflict.decided
        : [field];
      return {
        label,
        texts: {mine: text, theirs: theirs[field][1]},
        chosen: chosen(field),
        choose: (side: Side) =>
          fields.forEach((each) => set(each, conflict[side][each])),
      };
    }),
  };
}

export type Question = ReturnType<typeof questionOf>;
