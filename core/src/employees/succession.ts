import {
  type Employment,
  type WorkCalendar,
  workDateAt,
} from '../calendar/work-calendar';
import {checkDates, checkLosingAdmin, checkManaging} from './decisions';
import {
  type Member,
  type Objection,
  type Workforce,
  managersAbove,
} from './workforce';

type Finder = Pick<Workforce, 'find'>;

/** A successor's id, null for nobody, or undefined for the leaver's own manager. */
export type SuccessorChoice = string | null | undefined;

/** Why someone can't take over a leaver's reports (E9). */
function checkSuccessor(
  workforce: Finder,
  leaver: Member,
  choice: SuccessorChoice,
): Objection | undefined {
  const field = 'reassignTo';
  if (!choice) return undefined;
  if (choice === leaver.id) return {code: 'own_successor', field};
  return checkManaging(workforce.find(choice), field);
}

/**
 * Who takes the reports (E9). A choice that no longer fits gives way to the
 * default. One from below the leaver `movesUp`, to the leaver's manager.
 */
export function planSuccession(
  workforce: Finder,
  leaver: Member,
  choice: SuccessorChoice,
) {
  const holds =
    choice !== undefined && !checkSuccessor(workforce, leaver, choice);
  const id = holds ? choice : leaver.managerId;
  const successor = id === null ? undefined : workforce.find(id);
  if (!successor) return {successor, movesUp: false};
  const line = [successor, ...managersAbove(workforce, successor)];
  return {
    successor,
    movesUp: line.some(({managerId}) => managerId === leaver.id),
  };
}

export interface Leaving {
  lastDay?: string | undefined;
  reassignTo?: SuccessorChoice;
}

/** With no last day, or one that has ended, a deactivation holds at once (E9). */
export function timeLeaving(
  calendar: WorkCalendar,
  {lastDay}: Leaving,
  now: number,
) {
  const today = workDateAt(calendar, now);
  return {lastDay: lastDay ?? today, immediate: !lastDay || lastDay < today};
}

/** Why someone can't be deactivated in this way (E5, E9). */
export function checkLeaving(
  workforce: Workforce,
  leaver: Member,
  {lastDay, reassignTo}: Leaving,
): Objection | undefined {
  if (leaver.status === 'inactive')
    return {code: 'already_deactivated', params: {name: leaver.name}};
  return (
    checkLosingAdmin(workforce, leaver, {...leaver, status: 'inactive'}) ??
    checkDates({...leaver, lastDay: lastDay ?? null}, 'lastDay') ??
    checkSuccessor(workforce, leaver, reassignTo)
  );
}

/** A leaver's periods of employment (E10). One who left before starting adds none. */
export const periodsWorked = ({pastPeriods, joinDate, lastDay}: Employment) =>
  lastDay !== null && lastDay >= joinDate
    ? [...pastPeriods, {from: joinDate, to: lastDay}]
    : pastPeriods;

/** A rehire may start on the last day itself, which undoes a slip (E10). */
export function checkRejoining(
  leaver: Employment,
  joinDate: string,
): Objection | undefined {
  const lastDay = periodsWorked(leaver).at(-1)?.to;
  if (!lastDay || joinDate >= lastDay) return undefined;
  return {code: 'rejoins_too_early', field: 'joinDate', params: {lastDay}};
}
