import {
  type Decision,
  type PunchFix,
  type PunchType,
  type WorkDay,
  withPunch,
} from '@hrms/core';
import type {Tx} from '../../platform/database/scope';
import {newId} from '../../platform/ids';
import {readOrganisation} from '../../platform/organisations';
import {calendarOf, findPerson} from '../../platform/people';
import {found} from '../../platform/refusal';
import {devicePunch, toDayRow} from './day-row';

/** What was punched on a date, and what was then decided. */
export interface PastDay {
  date: string;
  punches: (PunchFix & {type: PunchType; at: number})[];
  decision?: (Decision & {at: number; by: string}) | undefined;
}

/**
 * Stores the rows that punches and decisions would have left, for each person's days
 * in order. It checks nothing and tells nobody, so it is for made-up companies only.
 */
export async function storePastDays(db: Tx, people: Map<string, PastDay[]>) {
  const org = await readOrganisation(db);
  for (const [employeeId, past] of people) {
    const calendar = calendarOf(org, found(await findPerson(db, employeeId)));
    const days: WorkDay[] = [];
    for (const {date, punches, decision} of past) {
      for (const {type, at, ...fix} of punches) {
        const punch = devicePunch(org.offices, {id: newId(), type, at}, fix);
        // A punch changes at most its own day and the one before.
        days.push(...withPunch(calendar, days.splice(-2), date, punch));
      }
      const day = days.at(-1);
      if (!day || !decision) continue;
      const {status, by, comment = null} = decision;
      day.verdict = {decision: status, decidedBy: by, comment};
    }
    const rows = days.map((day) => toDayRow(employeeId, day));
    await db.insert('days', rows);
  }
}
