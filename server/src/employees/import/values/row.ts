import {
  type DateOrder,
  type ImportField,
  type Language,
  type MessageKey,
  cleanLine,
  describeIssues,
  employeeFields,
  message,
} from '@hrms/core';
import type {Mapping} from '../columns/mapping';
import {
  flagOf,
  isActiveOf,
  languageOf,
  roleOf,
  squeeze,
} from '../columns/words';
import {type Problem, type Values, quote} from '../sheet';
import type {Readings} from './dates';
import {bareEmail} from './email';
import {clockTimeOf, workDaysOf} from './schedule';

export type DateField = 'joinDate' | 'lastDay';

interface Reading {
  mapping: Mapping;
  language: Language;
  readDate(cell: string): Readings;
  orders: Record<DateField, DateOrder>;
}

const NOTHING = /^([-–—]+|#?n\/a|null|0000-00-00)$/i;
/** Room for a name and an email; a longer text is nobody's. */
const LONGEST_MANAGER = 500;
const NO_MANAGER = /^(none|nobody|no manager|ningun[oa]|nadie)$/i;
const ROUNDED = /^\d[.,]\d{2,}e\+\d\d$/i;
const SURNAME_FIRST = /^(lastname|apellidos)/;
const NAME_PARTS = ['firstName', 'middleName', 'lastName'] as const;

/** Null is a surname too. */
const isPlaceholder = (text: string, field: ImportField) =>
  NOTHING.test(text) &&
  !(text.length > 3 && (field === 'name' || field === 'lastName'));

/** A field's text in a row, or "" where there is none. */
export function textOf(mapping: Mapping, cells: string[], field: ImportField) {
  let joined = '';
  for (const {index} of mapping.get(field) ?? []) {
    const text = cells[index]?.trim();
    if (!text || isPlaceholder(text, field)) continue;
    joined = joined
      ? `${joined}${field === 'address' ? ', ' : ' '}${text}`
      : text;
  }
  return joined;
}

/** Reads one row by the form's own field rules, and notes what they refuse. */
class RowReader {
  readonly problems: Problem[] = [];

  constructor(
    private readonly reading: Reading,
    private readonly cells: string[],
  ) {}

  text(field: ImportField) {
    return textOf(this.reading.mapping, this.cells, field);
  }

  private refuse(field: ImportField, code: MessageKey) {
    const params = {value: quote(this.text(field))};
    const sentence = message(this.reading.language, code, params);
    this.problems.push({field, message: sentence});
    return undefined;
  }

  checked(
    field: Extract<ImportField, keyof typeof employeeFields>,
    text = this.text(field),
  ) {
    if (!text) return undefined;
    const {data, error} = employeeFields[field].safeParse(text);
    if (!error) return data ?? undefined;
    const [sentence = ''] = Object.values(
      describeIssues(error, this.reading.language),
    );
    this.problems.push({field, message: sentence});
    return undefined;
  }

  digits(field: 'code' | 'phone') {
    const text = this.text(field);
    return ROUNDED.test(text)
      ? this.refuse(field, 'row_rounded_number')
      : this.checked(field, text);
  }

  word<Value>(
    field: ImportField,
    read: (text: string) => Value | undefined,
    otherwise: MessageKey,
  ) {
    const text = this.text(field);
    if (!text) return undefined;
    return read(text) ?? this.refuse(field, otherwise);
  }

  date(field: DateField) {
    const text = this.text(field);
    if (!text) return undefined;
    const readings = this.reading.readDate(text);
    const readable = readings.dmy ?? readings.mdy;
    return (
      readings[this.reading.orders[field]] ??
      this.refuse(field, readable ? 'row_date_order' : 'row_bad_date')
    );
  }

  /** The parts come first, since a display name is often a nickname. */
  name() {
    const joined = NAME_PARTS.map((part) => this.text(part)).join(' ');
    const whole = this.text('name');
    const complete = this.text('firstName') && this.text('lastName');
    if (complete || !whole) return this.checked('name', joined.trim());
    const header = this.reading.mapping.get('name')?.[0]?.header ?? '';
    const turned = whole.includes(',') && SURNAME_FIRST.test(squeeze(header));
    return this.checked(
      'name',
      turned ? whole.replace(/^([^,]*),(.*)$/s, '$2 $1') : whole,
    );
  }

  active() {
    const left = this.word('inactive', flagOf, 'row_bad_flag');
    const active = this.word('status', isActiveOf, 'row_bad_status');
    return left === undefined ? active : !left && active !== false;
  }
}

export function readRow(reading: Reading, cells: string[]) {
  const row = new RowReader(reading, cells);
  const manager = cleanLine(row.text('manager').slice(0, LONGEST_MANAGER));
  const values: Values = {
    code: row.digits('code'),
    name: row.name(),
    email: row.checked('email', bareEmail(row.text('email'))),
    role: row.word('role', roleOf, 'row_bad_role'),
    manager: manager && !NO_MANAGER.test(manager) ? manager : undefined,
    joinDate: row.date('joinDate'),
    department: row.checked('department'),
    jobTitle: row.checked('jobTitle'),
    phone: row.digits('phone'),
    address: row.checked('address'),
    language: languageOf(row.text('language')),
    active: row.active(),
    lastDay: row.date('lastDay'),
    workDays: row.word('workDays', workDaysOf, 'row_bad_days'),
    shiftStart: row.word('shiftStart', clockTimeOf, 'bad_time'),
    shiftEnd: row.word('shiftEnd', clockTimeOf, 'bad_time'),
  };
  return {values, problems: row.problems};
}
