import {ApiError} from 'services/api/errors';
import {i18n} from '../i18n';

type Outcome = 'notSaved' | 'unknown' | 'savedEarlier';

export const outcomeError = (code: Outcome) =>
  new ApiError(0, {code, message: i18n.t(`common.outcome.${code}`)});

/** A refusal of what was typed after an earlier try had been saved. It tells of both. */
export const notAmended = ({status, body}: ApiError) =>
  new ApiError(status, {
    ...body,
    savedEarlier: true,
    message: `${i18n.t('common.outcome.notAmended')} ${body.message}`,
  });

const isSilence = (error: unknown) =>
  error instanceof ApiError && error.offline;

/** No answer came, or one that leaves open whether the write was stored. */
export const mayHaveArrived = (error: unknown) =>
  error instanceof ApiError && (error.offline || error.status >= 500);

const isGone = (error: unknown) =>
  error instanceof ApiError && error.status === 404;

export const isStale = (error: unknown) =>
  error instanceof ApiError && error.code === 'stale_record';

/** A read that must tell what became of a write. If it fails, that stays unknown. */
export const readTruth = <Truth>(read: () => Promise<Truth>) =>
  read().catch((error: unknown) => {
    if (isGone(error)) return undefined;
    throw error instanceof ApiError ? outcomeError('unknown') : error;
  });

/**
 * Sends a write, and if that fails, asks `findSaved` before anything is said. It asks
 * after a refusal too, which may be the answer to a second press.
 */
export async function sendChecked<Result>(
  send: () => Promise<Result>,
  findSaved: () => Promise<Result | undefined>,
) {
  try {
    return await send();
  } catch (error) {
    const saved = await readTruth(findSaved).catch((unknown: unknown) => {
      throw mayHaveArrived(error) ? unknown : error;
    });
    if (saved !== undefined) return saved;
    throw isSilence(error) ? outcomeError('notSaved') : error;
  }
}

/** The record, if it is as a write was meant to leave it: for a `findSaved`. */
export const savedIf = <Stored>(
  reading: Promise<Stored>,
  isSaved: (record: Stored) => unknown,
) => reading.then((record) => (isSaved(record) ? record : undefined));

/** Whether a record holds each value that a body gives: for `savedIf`. */
export const holding = (body: object) => (record: object) =>
  Object.entries(body).every(
    ([field, value]) =>
      value === undefined || value === Reflect.get(record, field),
  );

/** Deletes a record. If it is gone, it does not matter which press removed it. */
export const removeChecked = (
  remove: () => Promise<unknown>,
  read: () => Promise<unknown>,
) =>
  sendChecked(remove, async () =>
    (await readTruth(read)) ? undefined : 'gone',
  );

/** For a write that does no harm twice, and whose reply is the only way to its outcome. */
export async function sendRepeatable<Result>(
  send: (repeated: boolean) => Promise<Result>,
) {
  try {
    return await send(false);
  } catch (error) {
    if (!isSilence(error)) throw error;
    return send(true).catch((again: unknown) => {
      throw mayHaveArrived(again) ? outcomeError('unknown') : again;
    });
  }
}
