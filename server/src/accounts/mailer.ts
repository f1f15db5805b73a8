import {MINUTE_MS, fields} from '@hrms/core';
import {findRecord} from '../employees/record';
import {now} from '../platform/clock';
import type {Services} from '../platform/context';
import {Tx} from '../platform/database/scope';
import type {MailRow} from '../platform/database/tables/people';
import {organisationClock, readOrganisation} from '../platform/organisations';
import {reasonOf} from '../platform/refusal';
import {SMTP_CONNECTIONS, type Smtp} from '../platform/smtp';
import {mintCode} from './codes';
import {CODE_KIND, composeLetter} from './letters';
import {knownCodes} from './mail-queue';

// Longer than a send can take. A node that dies mid-send leaves the mail to another.
const LEASE_MS = 2 * MINUTE_MS;

const retryDelay = (attempts: number) =>
  Math.min(2000 * 2 ** attempts, 30 * MINUTE_MS);

const isThis = ({employeeId, id}: MailRow) => ({employeeId, id});

/** Takes a mail for this node alone, and puts it into words. */
async function claim(db: Tx, mail: MailRow, origin: string) {
  const {numUpdatedRows} = await db
    .update('mails')
    .set({dueAt: now() + LEASE_MS})
    .where(({and}) => and({...isThis(mail), dueAt: mail.dueAt}))
    .executeTakeFirstOrThrow();
  const person = await findRecord(db, mail.employeeId);
  if (!numUpdatedRows || !person) return undefined;

  const {employeeId, expiresAt} = mail;
  const kind = CODE_KIND[mail.kind];
  const code = kind
    ? (knownCodes.get(mail.id) ??
      (await mintCode(db, {kind, employeeId, expiresAt})))
    : undefined;
  db.transaction.afterCommit.push(() => knownCodes.set(mail.id, code));
  const org = await readOrganisation(db);
  const {timeZone} = organisationClock(org, now());
  return composeLetter({
    mail,
    person,
    organisation: org.name,
    timeZone,
    origin,
    code,
  });
}

async function recordOutcome(db: Tx, mail: MailRow, failure: string | null) {
  const attempts = mail.attempts + 1;
  const outcome =
    failure === null
      ? db
          .delete('mails')
          .where(({and}) => and(isThis(mail)))
          .returning('id')
      : db
          .update('mails')
          .set({attempts, dueAt: now() + retryDelay(attempts)})
          .where(({and}) => and(isThis(mail)))
          .returning('id');
  // A mail that is gone was voided meanwhile, and says nothing of the new invite.
  if (!(await outcome.executeTakeFirst()) || CODE_KIND[mail.kind] !== 'invite')
    return;
  await db
    .update('employees')
    .set({
      inviteState: failure === null ? 'sent' : 'failed',
      inviteError: failure,
    })
    .where('id', '=', mail.employeeId)
    .execute();
}

/** What the mail server said, fit to store and to show to an admin. */
const describeFailure = (error: unknown) =>
  fields.line(300).catch('').parse(reasonOf(error).slice(0, 300)) || 'No reply';

async function deliver(
  {database, origin}: Services,
  smtp: Smtp,
  mail: MailRow,
) {
  const letter = await database.write((transaction) =>
    claim(new Tx(transaction, mail.orgId), mail, origin),
  );
  if (!letter) return;
  const failure = await smtp.send(letter).then(() => null, describeFailure);
  if (failure === null) knownCodes.delete(mail.id);
  await database.write((transaction) =>
    recordOutcome(new Tx(transaction, mail.orgId), mail, failure),
  );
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
