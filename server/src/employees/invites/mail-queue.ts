import assert from 'node:assert';
import {isMainThread} from 'node:worker_threads';
import {HOUR_MS} from '@hrms/core';
import {LRUCache} from 'lru-cache';
import type {WriteScope} from '../../platform/context';
import type {MailRow} from '../../platform/database/tables/mail';
import {newId} from '../../platform/ids';

type NewMail = Pick<
  MailRow,
  'employeeId' | 'kind' | 'recipient' | 'expiresAt'
> & {
  /** A code that has been shown already, and that the mail should repeat. */
  code?: string;
};

/**
 * The queue holds no code (A4). The mailer's thread remembers the ones that it has
 * made, by mail id; where it has none, as after a restart, the mailer mints another.
 */
export const knownCodes = new LRUCache<string, string>({max: 10_000});

/** Queues mail in the caller's transaction, or does nothing without a mail server (E8). */
export async function queueMail(
  {db, now, services}: Pick<WriteScope, 'db' | 'now' | 'services'>,
  mails: NewMail[],
) {
  if (!services.mailEnabled) return;
  const rows = mails.map(({code, ...mail}) => {
    const id = newId();
    assert(
      !code || isMainThread,
      'A route that shows a code must run beside the mailer',
    );
    if (code) knownCodes.set(id, code);
    // Someone is waiting for a short-lived code, so it goes ahead of a mass of invites.
    return {
      ...mail,
      id,
      attempts: 0,
      dueAt: mail.expiresAt <= now + HOUR_MS ? 0 : now,
    };
  });
  await db.insert('mails', rows);
}
