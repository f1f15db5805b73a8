import {randomInt} from 'node:crypto';
import {DAY_MS, plainCode} from '@hrms/core';
import {chunk} from 'es-toolkit';
import {digest} from '../../platform/authenticate';
import {now} from '../../platform/clock';
import type {Tx} from '../../platform/database/scope';
import type {Database, Store} from '../../platform/database/store';
import type {CodeRow} from '../../platform/database/tables/codes';

// Without 0, 1, I, L, O and U, which are misread. 16 of them hold 78 bits.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const IDS_PER_STATEMENT = 500;

const randomGroup = () =>
  Array.from({length: 4}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const randomCode = () => Array.from({length: 4}, randomGroup).join('-');

export const codeHash = (code: string) => digest(plainCode(code));

/** A mail server's refusal can quote the mail (A4). */
export const withoutCodes = (text: string) =>
  text.replace(new RegExp(`[${ALPHABET}]{4}(-[${ALPHABET}]{4}){3}`, 'gi'), '…');

export const linkTo = (
  origin: string,
  screen: CodeRow['kind'] | 'create-organisation',
  code: string,
) => `${origin}/app/${screen}#code=${code}`;

/** Makes a code, and stores only its hash. */
export async function mintCode(
  db: Tx,
  row: Pick<CodeRow, 'kind' | 'employeeId' | 'expiresAt'>,
  shownTo: string | null = null,
) {
  const code = randomCode();
  await db.insert('codes', [{...row, shownTo, hash: codeHash(code)}]);
  return code;
}

/** Voids people's invite and reset codes, and the mail that would bring new ones. */
export async function voidCodes(db: Tx, employeeIds: string[]) {
  for (const ids of chunk(employeeIds, IDS_PER_STATEMENT)) {
    // Mail first: the mailer mints a code only while it holds the mail's row.
    await db
      .delete('mails')
      .where('employeeId', 'in', ids)
      .where('kind', 'in', ['invite', 'reset'])
      .execute();
    // Nothing keeps a person from hearing that their access was reset (E7).
    await db
      .update('mails')
      .set({kind: 'access_notice'})
      .where('employeeId', 'in', ids)
      .where('kind', '=', 'access_reset')
      .execute();
    await db.delete('codes').where('employeeId', 'in', ids).execute();
  }
}

/** Whose code this is, in any organisation, if it is open and of one of these kinds. */
export const findCodeHolder = (
  {kysely}: Store,
  {code, kinds, now}: {code: string; kinds: CodeRow['kind'][]; now: number},
) =>
  kysely
    .selectFrom('codes')
    .innerJoin('organisations', 'organisations.orgId', 'codes.orgId')
    .innerJoin('employees', (join) =>
      join
        .onRef('employees.orgId', '=', 'codes.orgId')
        .onRef('employees.id', '=', 'codes.employeeId'),
    )
    .select([
      'codes.orgId',
      'employeeId',
      'kind',
      'employees.name',
      'email',
      'status',
      'organisations.name as organisation',
    ])
    .where('hash', '=', codeHash(code))
    .where('kind', 'in', kinds)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

/** Says whether the code was still there. */
export async function spendCode(db: Tx, code: string) {
  const spent = db.delete('codes').where('hash', '=', codeHash(code));
  return (await spent.executeTakeFirstOrThrow()).numDeletedRows > 0;
}

/** Drops the codes and the mail that expired a day ago. Every reader checks the time anyway. */
export const sweepCodes = (database: Database) =>
  database.write(async ({store, lock}) => {
    await lock('sweep');
    for (const table of ['mails', 'codes'] as const)
      await store.kysely
        .deleteFrom(table)
        .where('expiresAt', '<', now() - DAY_MS)
        .execute();
  });
