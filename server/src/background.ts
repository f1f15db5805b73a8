import {HOUR_MS} from '@hrms/core';
import type {FastifyBaseLogger} from 'fastify';
import {sweepExpired} from './accounts';
import {settleDue} from './employees';
import {createMailer, sweepCodes} from './employees/background';
import {sweepUploads} from './files';
import {watchClock} from './health';
import {now} from './platform/clock';
import type {Services} from './platform/context';
import {repeat} from './platform/repeat';
import type {Settings} from './platform/settings';
import {connectSmtp} from './platform/smtp';

const MAIL_PAUSE_MS = 250;
const CHECK_PAUSE_MS = 5000;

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
  log: FastifyBaseLogger;
  onError(error: unknown): void;
  /** Whether people's writes are queueing, and mail should give way to them. */
  isRush(): boolean;
}

/** Starts the work that no request asks for. */
export function startBackgroundWork(
  services: Services,
  {smtpUrl, ...sender}: Settings,
  {log, onError, isRush}: Surroundings,
) {
  const {database} = services;
  const every = (pauseMs: number, task: () => Promise<unknown>) =>
    repeat(pauseMs, task, onError);
  const smtp = smtpUrl ? connectSmtp(smtpUrl, sender) : undefined;
  const mailer = smtp && createMailer(services, smtp, log);
  const clock = watchClock(database.reader, log);
  const stops = [
    every(CHECK_PAUSE_MS, clock.check),
    every(CHECK_PAUSE_MS, () => settleEveryDue(services)),
    every(HOUR_MS, () => sweepExpired(database)),
    every(HOUR_MS, () => sweepCodes(database)),
    every(HOUR_MS, () => sweepUploads(database)),
  ];
  if (mailer) {
    const send = async () => (await mailer.sendDue()) && !isRush();
    stops.push(every(MAIL_PAUSE_MS, send));
    stops.push(every(CHECK_PAUSE_MS, mailer.showPause));
  }
  return {
    /** What the operator should look into, though the node still serves. */
    warnings: () => [
      ...(clock.isBehind() ? ['clock_behind'] : []),
      ...(mailer?.isPaused() ? ['mail_paused'] : []),
    ],
    async stop() {
      await Promise.all(stops.map((stop) => stop()));
      smtp?.close();
    },
  };
}
