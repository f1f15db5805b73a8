import {MINUTE_MS, fields} from '@hrms/core';
import {findRecord} from '../employees/record';
import {now} from '../platform/clock';
import type {Services} from '../platform/context';
import {Tx} from '../platform/database/scope';
import type {MailRow} from '../platform/database/tables/mail';
import {organisationClock, readOrganisation} from '../platform/organisations';
import {reasonOf} from '../platform/refusal';
import {SMTP_CONNECTIONS, type Smtp} from '../platform/smtp';
import {lockAccount} from './account';
import {codeHash, mintCode, withoutCodes} from './codes';
import {CODE_KIND, composeLetter} from './letters';
import {knownCodes} from './mail-queue';

// Longer than a send can take. A node that dies mid-send leaves the mail to another.
const LEASE_MS = 2 * MINUTE_MS;

// Until then a mail that seemed to fail may have arrived, so its code stays good.
const DOUBTFUL_ATTEMPTS = 5;

const retryDelay = (attempts: number) =>
  Math.min(2000 * 2 ** attempts, 30 * MINUTE_MS);

const isThis = ({employeeId, id}: MailRow) => ({employeeId, id});

/** Takes a mail for this node alone, and puts it into words. */
async function claim(db: Tx, due: MailRow, origin: string) {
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

async function recordOutcome(db: Tx, mail: MailRow, failure: string | null) {
  // Edits reach the mail and the record in either order, and would deadlock with this.
  await lockAccount(db, mail.employeeId);
  const attempts = mail.attempts + 1;
  const outcome =
    failure === null
      ? db
          .delete('mails')
          .where(({and}) => and(isThis(mail)))
          .returning('kind')
      : db
          .update('mails')
          .set({attempts, dueAt: now() + retryDelay(attempts)})
          .where(({and}) => and(isThis(mail)))
          .returning('kind');
  // A mail that was voided meanwhile says nothing of the new invite.
  const stored = await outcome.executeTakeFirst();
  if (!stored || CODE_KIND[stored.kind] !== 'invite') return;
  await db
    .update('employees')
    .set({
      inviteState: failure === null ? 'sent' : 'failed',
      inviteError: failure,
    })
    .where('id', '=', mail.employeeId)
    .execute();
  db.publish('admins', 'invite_changed', mail.employeeId);
}

/** What the mail server said, fit to store and to show to an admin. */
const describeFailure = (error: unknown) =>
  fields
    .line(300)
    .catch('')
    .parse(withoutCodes(reasonOf(error)).slice(0, 300)) || 'No reply';

async function deliver(
  {database, origin}: Services,
  smtp: Smtp,
  mail: MailRow,
) {
  const inOrganisation = <Value>(job: (db: Tx) => Promise<Value>) =>
    database.write((transaction) => job(new Tx(transaction, mail.orgId)));
  const claimed = await inOrganisation((db) => claim(db, mail, origin));
  if (!claimed) return;
  const {letter, minted} = claimed;
  const failure = await smtp.send(letter).then(() => null, describeFailure);

  // Else a long outage would pile up a code for every try of every mail.
  const wasted = failure && mail.attempts >= DOUBTFUL_ATTEMPTS && minted;
  if (failure === null) knownCodes.delete(mail.id);
  else if (minted && !wasted) knownCodes.set(mail.id, minted);
  await inOrganisation(async (db) => {
    await recordOutcome(db, mail, failure);
    if (wasted)
      await db.delete('codes').where('hash', '=', codeHash(wasted)).execute();
  });
}

/** Sends some of the mail that is due, and says whether there was any. */
export async function sendDueMail(services: Services, smtp: Smtp) {
  const due = await services.database.reader.kysely
    .selectFrom('mails')
    .selectAll()
    .where('dueAt', '<=', now())
    .where('expiresAt', '>', now())
    .orderBy('dueAt')
    .limit(SMTP_CONNECTIONS)
    .execute();
  await Promise.all(due.map((mail) => deliver(services, smtp, mail)));
  return due.length > 0;
}
