import {
  type AttendanceDay,
  type Period,
  type KeptPunch,
  type Punch,
  type WorkDay,
  calendarAt,
  correctionDateCheck,
  hasChangedZone,
  hoursOn,
  isoInstant,
  judgeDate,
  may,
} from '@hrms/core';
import type {Context} from '../../platform/context';
import {type Person, calendarOf} from '../../platform/people';
import {dayId, stemOf} from './day-id';
import {factFinder, readLeave} from './facts';

export const describePunch = (
  orgId: string,
  employeeId: string,
  day: WorkDay,
  punch: KeptPunch,
): Punch => ({
  id: punch.id,
  orgId,
  employeeId,
  type: punch.type,
  at: isoInstant(punch.at),
  date: day.date,
  lat: punch.lat,
  lng: punch.lng,
  accuracyM: punch.accuracyM,
  offSite: punch.offSite,
  mocked: punch.mocked,
  lowAccuracy: punch.lowAccuracy,
  officeName: punch.officeName,
  distanceM: punch.distanceM,
  source: punch.source,
  replaced: !day.tally.counted.includes(punch),
});

const counts = (type: Punch['type']) => (punch: Punch) =>
  punch.type === type && !punch.replaced;
const countsAsIn = counts('in');
const countsAsOut = counts('out');

type Actions = AttendanceDay['actions'];

// Shared by every reply, so that a month allocates none.
const NONE: Actions = [];
const DECIDE: Actions = ['decide'];
const CORRECT: Actions = ['correct'];
const BOTH: Actions = ['decide', 'correct'];

function actionsOf(decide: boolean, correct: boolean) {
  if (decide) return correct ? BOTH : DECIDE;
  return correct ? CORRECT : NONE;
}

/** Gives the function that makes the reply for one of these dates, from any version of the days. */
export async function dayDescriber(
  context: Context,
  person: Person,
  dates: Period,
) {
  const {db, org, me, now} = context;
  const factsOn = await factFinder(context);
  const leave = await readLeave(db, {employeeId: person.id, ...dates});
  const view = calendarAt(calendarOf(org, person), now);
  const stem = stemOf(person.id);
  const moved = hasChangedZone(org.hours);
  const decides = may(me, 'day.decide', person);
  const corrects = may(me, 'request.make', person);
  const refusalOfDate = correctionDateCheck(view);
  return (days: WorkDay[], date = dates.from): AttendanceDay => {
    const facts = factsOn(date, days, leave);
    const {day} = facts;
    const judged = judgeDate(view, facts);
    const punches =
      day?.tally.ordered.map((punch) =>
        describePunch(org.id, person.id, day, punch),
      ) ?? [];
    return {
      id: dayId(stem, date),
      employeeId: person.id,
      date,
      timeZone: moved ? hoursOn(view.calendar, date).timeZone : undefined,
      firstIn: punches.find(countsAsIn)?.at ?? null,
      lastOut: punches.findLast(countsAsOut)?.at ?? null,
      workedMin: judged.workedMin,
      status: judged.status,
      employed: judged.employed,
      tracked: judged.tracked,
      flags: judged.flags,
      note: judged.note,
      leaveDays: judged.leaveDays,
      approval: judged.approval,
      approvedBy: day?.verdict.decidedBy ?? null,
      comment: day?.verdict.comment ?? null,
      punches,
      actions: actionsOf(
        decides && judged.approval === 'pending',
        corrects && !refusalOfDate(date),
      ),
    };
  };
}

export const dateDescriber = (context: Context, person: Person, date: string) =>
  dayDescriber(context, person, {from: date, to: date});

export const personRefOf = ({id, name, code}: Person) => ({id, name, code});
