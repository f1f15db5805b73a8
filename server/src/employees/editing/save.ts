import type {WriteContext} from '../../platform/context';
import {Created} from '../../platform/http/handlers';
import {found} from '../../platform/refusal';
import {needsNewVersion} from '../../platform/versions';
import {findRecord, readEmployee, toEmployee} from '../records/record';
import {announce, raiseVersion} from '../records/store';
import {type Edit, createEmployee} from './create';
import {changesAnything, editRecord} from './edit';

/** Creates a record under the client's id, or edits the one that has it (E6). */
export async function saveEmployee(
  context: WriteContext,
  id: string,
  {supersede, ...edit}: Edit,
) {
  const {db} = context;
  // Without a version no existing record changes, so adds can run side by side.
  await db.lockOrganisation(edit.version ? undefined : 'shared');
  await db.lockEmployee(id);
  const existing = await findRecord(db, id);
  if (!existing && !edit.version)
    return new Created(
      toEmployee(await createEmployee(context, id, edit), context),
    );

  // An edit of a record that was deleted meanwhile does not bring it back.
  const record = found(existing);
  const current = toEmployee(record, context);
  const changes = changesAnything(context, record, edit);
  // No record has version 0, so an edit without one is stale.
  const {version = 0} = edit;
  if (!needsNewVersion(current, {version, supersede, changes})) return current;
  if (changes) await editRecord(context, record, edit);
  else await raiseVersion(db, record);
  announce(db, record);
  return readEmployee(context, id);
}
