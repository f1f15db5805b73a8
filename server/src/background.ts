import {HOUR_MS} from '@hrms/core';
import {sendDueMail} from './accounts/mailer';
import {sweepExpired} from './accounts/sweep';
import {settleDue} from './employees/due';
import {sweepUploads} from './files/store';
import {now} from './platform/clock';
import type {Services} from './platform/context';
import {repeat} from './platform/repeat';
import type {Settings} from './platform/settings';
import {connectSmtp} from './platform/smtp';

const MAIL_PAUSE_MS = 250;
const DUE_PAUSE_MS = 5000;

/** A call settles its own organisation first; this reaches the idle ones. */
async function settleEveryDue(services: Services) {
  const due = await services.database.reader.kysely
    .selectFrom('organisations')
    .select('orgId')
    .where('dueAt', '<=', now())
    .execute();
  for (const {orgId} of due) await settleDue(services, orgId);
}

interface Surroundings {
  onError(error: unknown): void;
  /** Whether people's writes are queueing, and mail should give way to them. */
  isRush(): boolean;
}

/** Starts the work that no request asks for, and gives the way to stop it. */
export function startBackgroundWork(
  services: Services,
  {smtpUrl, mailFrom}: Settings,
  {onError, isRush}: Surroundings,
) {
  const smtp = smtpUrl ? connectSmtp(smtpUrl, mailFrom) : undefined;
  const stops = [
    repeat(DUE_PAUSE_MS, () => settleEveryDue(services), onError),
    repeat(HOUR_MS, () => sweepExpired(services.database), onError),
    repeat(HOUR_MS, () => sweepUploads(services.database), onError),
    ...(smtp
      ? [
          repeat(
            MAIL_PAUSE_MS,
            async () => (await sendDueMail(services, smtp)) && !isRush(),
            onError,
          ),
        ]
      : []),
  ];
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
    smtp?.close();
  };
}
