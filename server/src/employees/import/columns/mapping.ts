import {
  type ColumnUse,
  type ImportField,
  JOINED_FIELDS,
  type Language,
  message,
} from '@hrms/core';
import {sortBy} from 'es-toolkit';
import {Refusal} from '../../../platform/refusal';
import {type Meaning, meaningOf} from './recognise';
import {type Column, looksLikeEmail} from './table';
import {flagOf, isActiveOf, roleOf, squeeze} from './words';

/** The columns that give each field, in the order in which they are joined. */
export type Mapping = Map<ImportField, Column[]>;

const SALUTATION = /^(mr|mrs|ms|miss|mx|dr|prof|sr|sra|srta|herr|frau)\.?$/i;
const ANY_NAME = /^(name|nombre|nom|nome|naam)$/;
const NOT_THEIR_OWN =
  /manager|superv|report|approver|emergenc|recovery|respons|jefe/i;

const mostly = ({values}: Column, fits: (value: string) => unknown) =>
  values.filter((value) => fits(value)).length * 2 >= values.length;

/** One or two odd values are more likely slips than another kind of column. */
const mayHold = (column: Column, read: (value: string) => unknown) =>
  column.values.length <= 2 ||
  mostly(column, (value) => read(value) !== undefined);

/** Some headers mean several things, and only their values tell which. */
function meaningIn(column: Column): Meaning | undefined {
  const meaning = meaningOf(column.header);
  const key = squeeze(column.header);
  const holds = (fits: boolean) => (fits ? meaning : undefined);
  switch (meaning?.field) {
    case 'email':
      return holds(/mail|correo/.test(key) || mostly(column, looksLikeEmail));
    case 'role':
      return mayHold(column, roleOf)
        ? meaning
        : {...meaning, field: 'jobTitle', rank: Infinity};
    case 'status':
      // In Mexico, "Estado" is part of an address.
      return holds(key !== 'estado' || mayHold(column, isActiveOf));
    case 'inactive':
      return holds(mayHold(column, flagOf));
    case 'jobTitle':
      return holds(
        key !== 'title' || !mostly(column, (value) => SALUTATION.test(value)),
      );
    default:
      return meaning;
  }
}

/** Beside "Surname", a column "Name" is the first name; beside "Prénom", the last. */
function settleNames(mapping: Mapping) {
  if (mapping.has('firstName') === mapping.has('lastName')) return;
  const [whole] = mapping.get('name') ?? [];
  if (!whole) return;
  const [given, missing] = mapping.has('firstName')
    ? (['firstName', 'lastName'] as const)
    : (['lastName', 'firstName'] as const);
  const part = mapping.get(given)?.[0]?.values[0] ?? '';
  const isWhole = whole.values[0]?.split(' ').includes(part);
  if (ANY_NAME.test(squeeze(whole.header)) && !isWhole) {
    mapping.set(missing, [whole]).delete('name');
  } else {
    mapping.delete(given);
    mapping.delete('middleName');
  }
}

function recognise(columns: Column[]) {
  const known = columns.flatMap((column) => {
    const meaning = meaningIn(column);
    return meaning ? [{column, ...meaning}] : [];
  });
  const mapping: Mapping = new Map();
  const bestFirst = sortBy(known, [
    ({joins}) => +joins,
    ({column}) => +(column.values.length === 0),
    'rank',
  ]);
  for (const {column, field, joins} of bestFirst) {
    if (joins) mapping.get(field)?.push(column);
    else if (!mapping.has(field)) mapping.set(field, [column]);
  }
  settleNames(mapping);
  const emails = columns.filter(
    (column) =>
      column.values.length > 0 &&
      mostly(column, looksLikeEmail) &&
      !meaningOf(column.header) &&
      !NOT_THEIR_OWN.test(column.header),
  );
  if (!mapping.has('email') && emails.length === 1)
    mapping.set('email', emails);
  return mapping;
}

export const useOf = (mapping: Mapping, column: Column): ColumnUse =>
  [...mapping].find(([, used]) => used.includes(column))?.[0] ?? 'ignore';

/** What each column holds, by its header unless the admin has chosen (I2). */
export function mapColumns(
  columns: Column[],
  choices: Record<string, ColumnUse>,
  language: Language,
) {
  const mapping = recognise(columns);
  const chosen = new Set<ImportField>();
  const refuse = (code: Refusal['code'], name: string) =>
    new Refusal(422, code, {field: 'columns', params: {name}});

  for (const [header, use] of Object.entries(choices)) {
    const column = columns.find((one) => one.header === header);
    if (!column) throw refuse('import_no_column', header);
    for (const [field, used] of mapping) {
      const others = used.filter((one) => one !== column);
      if (others.length > 0) mapping.set(field, others);
      else mapping.delete(field);
    }
    if (use === 'ignore') continue;
    const joins = JOINED_FIELDS.includes(use);
    if (!joins && chosen.has(use))
      throw refuse('import_column_twice', message(language, `column_${use}`));
    chosen.add(use);
    const before = joins ? (mapping.get(use) ?? []) : [];
    mapping.set(use, sortBy([...before, column], ['index']));
  }
  return mapping;
}
