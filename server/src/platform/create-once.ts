import type {WriteContext} from './context';
import {newId} from './ids';
import {Refusal} from './refusal';
import {holdsAll} from './versions';

interface Creation<Fields, Stored> {
  /** The body, with the id that the client made, if it made one. */
  sent: Fields;
  find(id: string): Promise<Stored | undefined> | Stored | undefined;
  create(id: string): Promise<Stored>;
}

/**
 * Creates a record, unless the same call has done so already: a client whose
 * reply was lost sends it again. Call it after taking the job's other locks.
 */
export async function createOnce<
  Fields extends {id?: string | undefined},
  Stored extends Record<keyof Fields, unknown> & {
    requestedBy?: string;
    status?: string;
  },
>({db, me}: WriteContext, {sent, find, create}: Creation<Fields, Stored>) {
  if (!sent.id) return create(newId());
  await db.lockValue(`id:${sent.id}`);
  const current = await find(sent.id);
  if (!current) return create(sent.id);
  // A request is shown only to its sender. Leave types and holidays are everyone's.
  if (current.requestedBy && current.requestedBy !== me.id)
    throw new Refusal(409, 'id_taken', {field: 'id'});
  const closed =
    current.status === 'rejected' || current.status === 'cancelled';
  if (closed || !holdsAll(current, sent))
    throw new Refusal(409, 'already_saved', {extra: {current}});
  return current;
}
