import {
  type KeptPunch,
  type Office,
  type PunchFix,
  type PunchType,
  type WorkDay,
  incompleteFrom,
  locatePunch,
  tallyPunches,
} from '@hrms/core';
import type {NewRow} from '../../platform/database/scope';
import type {
  DayRow,
  PackedPunch,
} from '../../platform/database/tables/attendance';
import {fromJson, toJson} from '../../platform/database/tables/columns';

const OUT = 1;
const CORRECTION = 2;
const OFF_SITE = 4;
const MOCKED = 8;
const LOW_ACCURACY = 16;

const pack = (punch: KeptPunch): PackedPunch => [
  punch.id,
  punch.at,
  (punch.type === 'out' ? OUT : 0) |
    (punch.source === 'correction' ? CORRECTION : 0) |
    (punch.offSite ? OFF_SITE : 0) |
    (punch.mocked ? MOCKED : 0) |
    (punch.lowAccuracy ? LOW_ACCURACY : 0),
  punch.lat,
  punch.lng,
  punch.accuracyM,
  punch.officeName,
  punch.distanceM,
  punch.requestKey,
];

function unpack(packed: PackedPunch): KeptPunch {
  const bits = packed[2];
  return {
    id: packed[0],
    type: bits & OUT ? 'out' : 'in',
    at: packed[1],
    lat: packed[3],
    lng: packed[4],
    accuracyM: packed[5],
    offSite: (bits & OFF_SITE) !== 0,
    mocked: (bits & MOCKED) !== 0,
    lowAccuracy: (bits & LOW_ACCURACY) !== 0,
    officeName: packed[6],
    distanceM: packed[7],
    source: bits & CORRECTION ? 'correction' : 'device',
    requestKey: packed[8],
  };
}

/** What `toWorkDay` needs. */
export const DAY_COLUMNS = [
  'days.date',
  'days.endsAt',
  'days.closesAt',
  'days.decision',
  'days.decidedBy',
  'days.comment',
  'days.punches',
] as const;

export function toWorkDay(
  row: Omit<DayRow, 'orgId' | 'employeeId' | 'startedAt' | 'incompleteAt'>,
): WorkDay {
  const {date, endsAt, closesAt, decision, decidedBy, comment} = row;
  const punches = fromJson(row.punches).map(unpack);
  return {
    date,
    punches,
    tally: tallyPunches(punches),
    verdict: {decision, decidedBy, comment},
    endsAt,
    closesAt,
  };
}

export const toDayRow = (employeeId: string, day: WorkDay): NewRow<'days'> => ({
  employeeId,
  date: day.date,
  startedAt: day.punches[0]?.at ?? day.endsAt,
  endsAt: day.endsAt,
  closesAt: day.closesAt,
  incompleteAt: incompleteFrom(day),
  decision: day.verdict.decision,
  decidedBy: day.verdict.decidedBy,
  comment: day.verdict.comment,
  punches: toJson(day.punches.map(pack)),
});

/** A punch from a phone or a browser, measured against the offices. */
export const devicePunch = (
  offices: Office[],
  {id, type, at}: {id: string; type: PunchType; at: number},
  fix: PunchFix,
  requestKey: string | null = null,
): KeptPunch => ({
  id,
  type,
  at,
  ...locatePunch(offices, fix),
  source: 'device',
  requestKey,
});
