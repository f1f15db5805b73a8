import {type Objection, codeKeyOf, foldText} from '@hrms/core';
import {newId} from '../../../platform/ids';
import type {RecordRow} from '../../records/record';
import {pacedEach} from '../pace';
import type {SheetRow, Values} from '../sheet';
import type {Draft, Fail} from './draft';

/** Why a code and an email do not point to one person (I4). */
function objectToMatch(
  {name, email}: Values,
  byCode: RecordRow | undefined,
  byEmail: RecordRow | undefined,
): Objection | undefined {
  if (!byCode || byCode === byEmail) return undefined;
  if (byEmail) {
    const params = {codeHolder: byCode.name, emailHolder: byEmail.name};
    return {code: 'row_two_records', field: 'code', params};
  }
  if (!email || !name || foldText(name) === foldText(byCode.name))
    return undefined;
  const params = {name: byCode.name, email: byCode.email};
  return {code: 'row_other_person', field: 'code', params};
}

/** E1 within the file: the first row with an email, a code or a record keeps it. */
function firstClaims() {
  const [emails, codes, ids] = [new Map(), new Map(), new Map()] as const;
  const earlier = (rows: Map<string, number>, row: number, key?: string) => {
    const first = key ? rows.get(key) : undefined;
    if (key && !first) rows.set(key, row);
    return first;
  };
  return ({row, values, before}: Draft): Objection | undefined => {
    const {email = '', code = ''} = values;
    const repeats = (field: string, value: string, first: number) =>
      ({code: 'row_repeats', field, params: {value, row: first}}) as const;
    const sameEmail = earlier(emails, row, email);
    if (sameEmail) return repeats('email', email, sameEmail);
    const sameCode = earlier(codes, row, codeKeyOf(code));
    if (sameCode) return repeats('code', code, sameCode);
    const same = earlier(ids, row, before?.id);
    if (!same || !before) return undefined;
    return {code: 'row_same_record', params: {row: same, name: before.name}};
  };
}

function requireFields(draft: Draft, fail: Fail) {
  for (const field of ['name', 'email'] as const) {
    const refused = draft.problems.some((problem) => problem.field === field);
    if (!draft.values[field] && !refused)
      fail(draft, {code: `row_needs_${field}`, field});
  }
}

/** A spreadsheet that opens a CSV export turns 007 into 7, which is no new code (I7). */
function withZerosBack(values: Values, record: RecordRow | undefined): Values {
  const bare = record?.code.match(/^0+(\d+)$/)?.[1];
  return record && bare && values.code === bare
    ? {...values, code: record.code}
    : values;
}

/** Finds each row's record, by code and else by email (I4). */
export async function matchRows(
  rows: SheetRow[],
  records: Map<string, RecordRow>,
  fail: Fail,
) {
  const codes = new Map<string | undefined, RecordRow>();
  const emails = new Map<string | undefined, RecordRow>();
  await pacedEach(records.values(), (record) => {
    codes.set(record.codeKey, record);
    emails.set(record.email, record);
  });

  const objectToRepeat = firstClaims();
  const drafts: Draft[] = [];
  await pacedEach(rows, ({row, values: written, problems}) => {
    const byEmail = emails.get(written.email);
    const values = withZerosBack(written, byEmail);
    const byCode = codes.get(values.code && codeKeyOf(values.code));
    const before = byCode ?? byEmail;
    const id = before?.id ?? newId();
    const draft = {row, values, problems, id, before, clashes: false};
    const clash =
      objectToMatch(values, byCode, byEmail) ?? objectToRepeat(draft);
    draft.clashes = clash !== undefined;
    if (clash) fail(draft, clash);
    if (!before) requireFields(draft, fail);
    drafts.push(draft);
  });
  return drafts;
}
