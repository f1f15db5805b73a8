import type {LeavingPreview} from '@hrms/core';
import type {Scope, WriteScope} from './context';
import type {Person} from './people';

type Told<Facts> = (scope: WriteScope, facts: Facts) => Promise<unknown>;
type Asked<Facts, Answer> = (scope: Scope, facts: Facts) => Promise<Answer>;

type Leaver = {person: Person; lastDay: string};

export type LeavingEffects = Partial<
  Pick<LeavingPreview, 'pendingItems' | 'leaveCancelled' | 'leaveShortened'>
>;

/**
 * How a feature reaches those that stand above it, and that it may not import: it
 * tells them what has happened, or asks what they know.
 */
interface Events {
  'employment.ended': Told<Leaver>;
  /** Their password is gone, by a reset of their access or a rehire. */
  'access.withdrawn': Told<{employeeId: string}>;
  /** For these people, or for everyone. */
  'workDays.changed': Told<{from: string; employeeIds?: string[]}>;
  /** Just before the record goes, so that rows about it can go first. */
  'employee.deleting': Told<{employeeId: string}>;

  'leaving.effects?': Asked<Leaver, LeavingEffects>;
  /** An "in" that they can still close. */
  'person.openIn?': Asked<
    Person,
    {date: string; closableUntil: number} | undefined
  >;
  'person.away?': Asked<{employeeId: string; date: string}, boolean>;
  /** Whether something is on file that must outlast a deletion. */
  'person.hasRecords?': Asked<{employeeId: string}, boolean>;
}

/** What one feature does on each event. `server/src/listeners.ts` lists them all. */
export type Listeners = Partial<Events>;

/** Runs each feature's listener in turn, in the caller's transaction, and gives their answers. */
export async function emit<Name extends keyof Events>(
  name: Name,
  ...[scope, facts]: Parameters<Events[Name]>
) {
  const answers: unknown[] = [];
  for (const feature of scope.services.listeners) {
    const listener = feature[name] as Told<unknown> | undefined;
    if (listener) answers.push(await listener(scope as WriteScope, facts));
  }
  return answers as Awaited<ReturnType<Events[Name]>>[];
}
