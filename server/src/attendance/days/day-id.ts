import {hash} from 'node:crypto';
import {DAY_MS, utcDate, utcMidnight} from '@hrms/core';
import {prepare} from '../../platform/database/prepare';
import type {Db} from '../../platform/database/scope';

/*
 * A day's id is worked out, so that every date has one and no index is kept for
 * it. It is a version 8 UUID: the start of its owner's id, by which they are
 * found; a hash of that whole id, which tells similar ones apart; and the date.
 */
const LEAD_LENGTH = 13;
const STEM_LENGTH = 31;
const DATE_DIGITS = 5;
const FIRST_DAY = utcMidnight('1900-01-01');
const LAST_DAY = utcMidnight('2199-12-31');

/** The part that all of a person's day ids share. */
export function stemOf(employeeId: string) {
  const mark = hash('sha256', employeeId);
  return `${employeeId.slice(0, LEAD_LENGTH)}-8${mark.slice(0, 3)}-8${mark.slice(3, 6)}-${mark.slice(6, 13)}`;
}

export const dayId = (stem: string, date: string) =>
  stem +
  ((utcMidnight(date) - FIRST_DAY) / DAY_MS)
    .toString(16)
    .padStart(DATE_DIGITS, '0');

export interface DayRef {
  id: string;
  employeeId: string;
  date: string;
}

const selectIds = prepare((db, {from, to}: {from: string; to: string}) =>
  db.from('employees').select('id').where('id', '>', from).where('id', '<', to),
);

/** The days that these ids name. An id that names none is left out. */
export async function findDayRefs(db: Db, ids: string[]): Promise<DayRef[]> {
  const owners = new Map<string, string>();
  for (const lead of new Set(ids.map((id) => id.slice(0, LEAD_LENGTH)))) {
    const candidates = await selectIds(db, {from: lead, to: `${lead}~`});
    for (const {id} of candidates) owners.set(stemOf(id), id);
  }
  return ids.flatMap((id) => {
    const employeeId = owners.get(id.slice(0, STEM_LENGTH));
    const day = FIRST_DAY + parseInt(id.slice(STEM_LENGTH), 16) * DAY_MS;
    return employeeId && day <= LAST_DAY
      ? [{id, employeeId, date: utcDate(day)}]
      : [];
  });
}
