import {difference, intersection, pick} from 'es-toolkit';

/** The fields in which two sets of values differ. */
export type Differences<Values> = (
  one: Values,
  other: Values,
) => (keyof Values)[];

export type Sides<Values> = Record<'base' | 'mine' | 'theirs', Values>;

/** An edit that someone else's save overtook (E6). */
export interface Conflict<Values> extends Sides<Values> {
  /** See `Edit.decides`. */
  decided: (keyof Values)[];
  /** Changed only by them. */
  taken: (keyof Values)[];
  /** Changed by both, to different values. */
  contested: (keyof Values)[];
}

/** `unanswered` are this form's own saves that may have arrived: what they set is nobody else's change. */
export function conflictOf<Values extends object>(
  sides: Sides<Values>,
  decided: (keyof Values)[],
  unanswered: Values[],
  differences: Differences<Values>,
): Conflict<Values> {
  const {mine, theirs} = sides;
  const own = unanswered.flatMap((sent) =>
    difference(differences(sides.base, sent), differences(sent, theirs)),
  );
  const base = {...sides.base, ...pick(theirs, own)};
  const edited = [...differences(base, mine), ...decided];
  const changed = intersection(
    differences(base, theirs),
    differences(mine, theirs),
  );
  return {
    base,
    mine,
    theirs,
    decided,
    taken: difference(changed, edited),
    contested: intersection(changed, edited),
  };
}
