import {MINUTE_MS, fields} from '@hrms/core';
import {now} from '../../platform/clock';
import type {Services} from '../../platform/context';
import {Tx} from '../../platform/database/scope';
import type {MailRow} from '../../platform/database/tables/mail';
import {
  organisationClock,
  readOrganisation,
} from '../../platform/organisations';
import {reasonOf} from '../../platform/refusal';
import {type Smtp, type SmtpFailure, failureOfSend} from '../../platform/smtp';
import {findRecord} from '../records/record';
import {mintCode, spendCode, withoutCodes} from './codes';
import {CODE_KIND, composeLetter} from './letters';
import {knownCodes} from './mail-queue';

// Longer than a send can take. A node that dies mid-send leaves the mail to another.
const LEASE_MS = 2 * MINUTE_MS;

// Until then a mail that seemed to fail may have arrived, so its code stays good.
const DOUBTFUL_ATTEMPTS = 5;

// About a day. That is how a provider reports a daily quota, and also how it refuses spam.
const REFUSED_TEXT_ATTEMPTS = 60;

export const LONGEST_DELAY_MS = 30 * MINUTE_MS;

export interface Failure extends SmtpFailure {
  /** What the mail server said, fit to store and to show to an admin. */
  words: string;
  givenUp: boolean;
}

const retryDelay = (attempts: number) =>
  Math.min(2000 * 2 ** attempts, LONGEST_DELAY_MS);

const isThis = ({employeeId, id}: MailRow) => ({employeeId, id});

/** Takes a mail for this node alone, and puts it into words. */
async function claim(db: Tx, due: MailRow, origin: string) {
  // Before the mail's row, as an edit takes them.
  await db.lockPerson(due.employeeId);
  const mail = await db
    .update('mails')
    .set({dueAt: now() + LEASE_MS})
    .where(({and}) => and({...isThis(due), dueAt: due.dueAt}))
    .returningAll()
    .executeTakeFirst();
  const person = await findRecord(db, due.employeeId);
  if (!mail || !person) return undefined;

  const {employeeId, expiresAt} = mail;
  const kind = CODE_KIND[mail.kind];
  const known = kind ? knownCodes.get(mail.id) : undefined;
  const minted =
    kind && !known
      ? await mintCode(db, {kind, employeeId, expiresAt})
      : undefined;
  const org = await readOrganisation(db);
  const {timeZone} = organisationClock(org, now());
  const letter = composeLetter({
    mail,
    person,
    organisation: org.name,
    timeZone,
    origin,
    code: known ?? minted,
  });
  return {letter, minted};
}

async function recordOutcome(db: Tx, mail: MailRow, failure: Failure | null) {
  // Edits reach the mail and the record in either order, and would deadlock with this.
  await db.lockPerson(mail.employeeId);
  const attempts = mail.attempts + 1;
  // For a refused sender the whole queue waits, and the mail keeps its place in it.
  const dueAt =
    failure?.refused === 'sender' ? mail.dueAt : now() + retryDelay(attempts);
  const outcome =
    failure === null || failure.givenUp
      ? db
          .delete('mails')
          .where(({and}) => and(isThis(mail)))
          .returning('kind')
      : db
          .update('mails')
          .set({attempts, dueAt})
          .where(({and}) => and(isThis(mail)))
          .returning('kind');
  // A mail that was voided meanwhile says nothing of the new invite.
  const stored = await outcome.executeTakeFirst();
  if (!stored || CODE_KIND[stored.kind] !== 'invite') return;
  await db
    .update('employees')
    .set({
      inviteState: failure === null ? 'sent' : 'failed',
      inviteError: failure?.words ?? null,
    })
    .where('id', '=', mail.employeeId)
    .execute();
  db.publish('admins', 'invite_changed', mail.employeeId);
}

function describeFailure(error: unknown, {attempts}: MailRow): Failure {
  const failure = failureOfSend(error);
  const said = withoutCodes(reasonOf(error)).slice(0, 300);
  return {
    ...failure,
    words: fields.line(300).catch('').parse(said) || 'No reply',
    givenUp:
      failure.refused === 'recipient' ||
      (failure.refused === 'text' && attempts >= REFUSED_TEXT_ATTEMPTS),
  };
}

/** Tries a mail once. Gives null if it was sent, and nothing if it is no longer due. */
export async function deliver(
  {database, origin}: Services,
  smtp: Smtp,
  mail: MailRow,
) {
  const inOrganisation = <Value>(job: (db: Tx) => Promise<Value>) =>
    database.write((transaction) => job(new Tx(transaction, mail.orgId)));
  const claimed = await inOrganisation((db) => claim(db, mail, origin));
  if (!claimed) return undefined;
  const {letter, minted} = claimed;
  const failure = await smtp.send(letter).then(
    () => null,
    (error: unknown) => describeFailure(error, mail),
  );

  // Else a long outage would pile up a code for every try of every mail.
  const wasted =
    failure &&
    (failure.givenUp || mail.attempts >= DOUBTFUL_ATTEMPTS) &&
    minted;
  if (failure === null || failure.givenUp) knownCodes.delete(mail.id);
  else if (minted && !wasted) knownCodes.set(mail.id, minted);
  await inOrganisation(async (db) => {
    await recordOutcome(db, mail, failure);
    if (wasted) await spendCode(db, wasted);
  });
  return failure;
}
