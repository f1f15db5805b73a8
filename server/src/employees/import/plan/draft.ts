import {
  type ImportField,
  type Language,
  type Objection,
  type Schedule,
  message,
} from '@hrms/core';
import type {RecordRow} from '../../records/record';
import type {Problem, Values} from '../sheet';

/** A row on its way to becoming a record, or a change to one. */
export interface Draft {
  row: number;
  values: Values;
  problems: Problem[];
  id: string;
  /** The record that it matches. */
  before: RecordRow | undefined;
  /** Another row or record has its email or code, so it stands for nobody. */
  clashes: boolean;
  /** Whom its manager cell names. */
  managerId?: string;
  schedule?: Schedule;
  /** What it does to the employment: `notice` sets a last day still to come. */
  turn?: 'leave' | 'notice' | 'rehire';
}

export const passes = ({problems}: Draft) => problems.length === 0;

export type Fail = (draft: Draft, objection: Objection) => void;

const COLUMN_OF: Record<string, ImportField> = {
  code: 'code',
  name: 'name',
  email: 'email',
  role: 'role',
  managerId: 'manager',
  joinDate: 'joinDate',
  lastDay: 'lastDay',
  shiftEnd: 'shiftEnd',
};

/** Notes a rule's objection on a row, beside the column that it is about. */
export const failIn =
  (language: Language): Fail =>
  (draft, {code, field = '', params}) => {
    const problem = {
      field: COLUMN_OF[field] ?? null,
      message: message(language, code, params),
    };
    // Not in place: the sheet's rows may be planned a second time.
    draft.problems = [...draft.problems, problem];
  };
