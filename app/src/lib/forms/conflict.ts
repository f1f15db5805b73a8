import {difference, intersection, pick} from 'es-toolkit';

/** The fields in which two sets of values differ. */
export type Differences<Values> = (
  one: Values,
  other: Values,
) => (keyof Values)[];

/** An edit that someone else's save overtook (E6). */
export interface Conflict<Values> {
  base: Values;
  mine: Values;
  theirs: Values;
  /** Changed only by them. */
  taken: (keyof Values)[];
  /** Changed by both, to different values. */
  contested: (keyof Values)[];
}

/** `unanswered` are this form's own saves that may have arrived: what they set is nobody else's change. */
export function conflictOf<Values extends object>(
  sides: Pick<Conflict<Values>, 'base' | 'mine' | 'theirs'>,
  unanswered: Values[],
  differences: Differences<Values>,
): Conflict<Values> {
  const {mine, theirs} = sides;
  const own = unanswered.flatMap((sent) =>
    difference(differences(sides.base, sent), differences(sent, theirs)),
  );
  const base = {...sides.base, ...pick(theirs, own)};
  const edited = differences(base, mine);
  const changed = intersection(
    differences(base, theirs),
    differences(mine, theirs),
  );
  return {
    base,
    mine,
    theirs,
    taken: difference(changed, edited),
    contested: intersection(changed, edited),
  };
}
