import {randomInt} from 'node:crypto';
import {plainCode} from '@hrms/core';
import {chunk} from 'es-toolkit';
import {digest} from '../../platform/authenticate';
import type {Tx} from '../../platform/database/scope';
import type {CodeRow} from '../../platform/database/tables/codes';

// Without 0, 1, I, L, O and U, which are misread. 16 of them hold 78 bits.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const IDS_PER_STATEMENT = 500;

const randomGroup = () =>
  Array.from({length: 4}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const randomCode = () => Array.from({length: 4}, randomGroup).join('-');

export const codeHash = (code: string) => digest(plainCode(code));

/** A4: a mail server's refusal can quote the mail. */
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
) {
  const code = randomCode();
  await db.insert('codes', [{...row, hash: codeHash(code)}]);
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
    // E7: nothing keeps a person from hearing that their access was reset.
    await db
      .update('mails')
      .set({kind: 'access_notice'})
      .where('employeeId', 'in', ids)
      .where('kind', '=', 'access_reset')
      .execute();
    await db.delete('codes').where('employeeId', 'in', ids).execute();
  }
}
