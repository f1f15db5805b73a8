import type {
  ImportField,
  ImportLayout,
  Language,
  Role,
  Schedule,
} from '@hrms/core';

/** What a row says, cleaned and checked. An empty cell says nothing (I4). */
export interface Values extends Partial<Schedule> {
  code?: string;
  name?: string;
  email?: string;
  role?: Role;
  /** An email, a code or a name. */
  manager?: string;
  joinDate?: string;
  department?: string;
  jobTitle?: string;
  phone?: string;
  address?: string;
  language?: Language;
  active?: boolean;
  lastDay?: string;
}

export interface Problem {
  field: ImportField | null;
  message: string;
}

export interface SheetRow {
  /** Its number in the file. */
  row: number;
  values: Values;
  problems: Problem[];
  /** As written, under the layout's columns. Only when asked for. */
  cells?: string[];
}

/** A file once it is read. Nothing in it depends on the stored records. */
export interface Sheet {
  layout: ImportLayout;
  rows: SheetRow[];
}

const LONGEST_QUOTE = 80;

/** A cell's text, cut to fit in a message or a sample. */
export const quote = (cell: string) =>
  cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell;
