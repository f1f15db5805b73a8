import type {DayVerdict, PunchType} from '@hrms/core';
import type {Flag, Instant, Json, Owned} from './columns';
import type {RequestRow} from './leave';

/** A punch as it is stored. Days on record hold these positions, so they never change. */
export type PackedPunch = [
  id: string,
  at: Instant,
  /** Its type, source and flags, a bit each. */
  bits: number,
  lat: number | null,
  lng: number | null,
  accuracyM: number | null,
  officeName: string | null,
  distanceM: number | null,
  requestKey: string | null,
];

/**
 * A work date with punches. They live in its row, and are only ever appended:
 * a punch then writes one row, and a month reads a few neighbouring pages.
 */
export interface DayRow extends Owned, DayVerdict {
  employeeId: string;
  date: string;
  /** The time of the punch stored first. It never changes, so approvals page by it. */
  startedAt: Instant;
  endsAt: Instant;
  closesAt: Instant;
  /** From when it is incomplete; null while no punch is missing. */
  incompleteAt: Instant | null;
  punches: Json<PackedPunch[]>;
}

export interface CorrectionRow extends RequestRow {
  date: string;
  type: PunchType;
  time: string;
  nextDay: Flag;
  at: Instant;
}

export interface AttendanceTables {
  days: DayRow;
  corrections: CorrectionRow;
}
