import {objectToManaging} from './decisions';
import {
  type Member,
  type Objection,
  type Workforce,
  managersAbove,
} from './workforce';

type Finder = Pick<Workforce, 'find'>;

/** A successor's id, null for nobody, or undefined for the leaver's own manager. */
export type SuccessorChoice = string | null | undefined;

/** E9: why someone can't take over a leaver's reports. */
export function objectToSuccessor(
  workforce: Finder,
  leaver: Member,
  choice: SuccessorChoice,
): Objection | undefined {
  const field = 'reassignTo';
  if (!choice) return undefined;
  if (choice === leaver.id) return {code: 'own_successor', field};
  return objectToManaging(workforce.find(choice), field);
}

/**
 * E9: who takes the reports. A choice that no longer fits gives way to the
 * default. One from below the leaver `movesUp`, to the leaver's manager.
 */
export function planSuccession(
  workforce: Finder,
  leaver: Member,
  choice: SuccessorChoice,
) {
  const holds =
    choice !== undefined && !objectToSuccessor(workforce, leaver, choice);
  const id = holds ? choice : leaver.managerId;
  const successor = id === null ? undefined : workforce.find(id);
  if (!successor) return {successor, movesUp: false};
  const line = [successor, ...managersAbove(workforce, successor)];
  return {
    successor,
    movesUp: line.some(({managerId}) => managerId === leaver.id),
  };
}
