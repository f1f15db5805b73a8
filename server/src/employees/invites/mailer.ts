import {MINUTE_MS} from '@hrms/core';
import type {FastifyBaseLogger} from 'fastify';
import {now} from '../../platform/clock';
import type {Services} from '../../platform/context';
import {Tx} from '../../platform/database/scope';
import type {Database, Store} from '../../platform/database/store';
import type {MailRow} from '../../platform/database/tables/mail';
import {SMTP_CONNECTIONS, type Smtp} from '../../platform/smtp';
import {type Failure, LONGEST_DELAY_MS, deliver} from './mail-delivery';

/** A wait that ends further ahead than any is made to was set by a wrong clock. */
const horizon = () => now() + LONGEST_DELAY_MS + MINUTE_MS;

async function dueMail({kysely}: Store, limit: number) {
  const waiting = kysely
    .selectFrom('mails')
    .selectAll()
    .where('expiresAt', '>', now())
    .orderBy('dueAt')
    .limit(limit);
  const due = await waiting.where('dueAt', '<=', now()).execute();
  return due.length > 0
    ? due
    : waiting.where('dueAt', '>', horizon()).execute();
}

/** Shows admins why the invites that wait their turn are not going out. */
async function failQueuedInvites(database: Database, {words}: Failure) {
  const queued = {status: 'invited', inviteState: 'queued'} as const;
  const organisations = await database.reader.kysely
    .selectFrom('employees')
    .select('orgId')
    .distinct()
    .where(({and}) => and(queued))
    .execute();
  for (const {orgId} of organisations) {
    await database.write(async (transaction) => {
      const db = new Tx(transaction, orgId);
      await db.lockOrganisation();
      await db
        .update('employees')
        .set({inviteState: 'failed', inviteError: words})
        .where(({and}) => and(queued))
        .execute();
      db.publish('admins', 'employee_changed', orgId);
    });
  }
}

/**
 * Works through the queue on the leading node alone, since a mail server counts the
 * connections and the wrong passwords of all nodes together (E8).
 */
export function createMailer(
  services: Services,
  smtp: Smtp,
  log: FastifyBaseLogger,
) {
  const {database} = services;
  let pause: {cause: Failure; length: number; until: number} | undefined;
  // Until a mail has gone out they go one by one, so a wrong password is tried once.
  let proven = false;

  function pauseFor(cause: Failure) {
    const length = Math.min(2 * (pause?.length ?? 30_000), LONGEST_DELAY_MS);
    pause = {cause, length, until: now() + length};
    proven = false;
    log.error(
      {reply: cause.reply, minutes: length / MINUTE_MS},
      'mail is paused, since the mail server refuses the sign-in or the sender: check SMTP_URL and MAIL_FROM',
    );
  }

  async function send(mail: MailRow) {
    const failure = await deliver(services, smtp, mail);
    if (failure === null) proven = true;
    else if (failure && (mail.attempts === 0 || failure.givenUp)) {
      // Not the server's words, which can quote the address.
      const {reply, givenUp} = failure;
      log.warn({kind: mail.kind, reply, givenUp}, 'mail not sent');
    }
    return failure;
  }

  return {
    isPaused: () => pause !== undefined,
    /** Sends some of the mail that is due, and says whether there was any. */
    async sendDue() {
      const resting = pause && now() < pause.until && pause.until <= horizon();
      if (resting || !database.leads()) return false;
      const due = await dueMail(database.reader, proven ? SMTP_CONNECTIONS : 1);
      const failures = await Promise.all(due.map(send));
      const refusal = failures.find((each) => each?.refused === 'sender');
      if (refusal) pauseFor(refusal);
      else if (due.length > 0) pause = undefined;
      return due.length > 0;
    },
    async showPause() {
      if (pause && now() < pause.until)
        await failQueuedInvites(database, pause.cause);
    },
  };
}
