import {codeHash, linkTo, randomCode} from '../employees';
import type {AnonymousCall, Services} from '../platform/context';
import type {Store} from '../platform/database/store';
import {hasRows} from '../platform/paging';
import {guessCode} from './guesses';

/** Else whoever found a new public server first would own it (A9). */
export const asksForSetupCode = ({trial, signup}: Services) =>
  !trial && signup === 'first';

export const hasOrganisation = ({kysely}: Store) =>
  hasRows(kysely.selectFrom('organisations'));

/** A link that creates the first organisation, where one is needed. Earlier links still work. */
export async function issueSetupLink(services: Services) {
  if (!asksForSetupCode(services)) return undefined;
  return services.database.write(async ({store, lock}) => {
    await lock('signup');
    if (await hasOrganisation(store)) return undefined;
    const code = randomCode();
    await store.kysely
      .insertInto('setupCodes')
      .values({hash: codeHash(code)})
      .execute();
    return linkTo(services.origin, 'create-organisation', code);
  });
}

/** Whether the caller has a set-up code, or needs none. */
export async function maySetUp(call: AnonymousCall, code: string | undefined) {
  if (!asksForSetupCode(call.services)) return true;
  if (!code) return false;
  const known = await guessCode(call, () =>
    call.services.database.reader.kysely
      .selectFrom('setupCodes')
      .select('hash')
      .where('hash', '=', codeHash(code))
      .executeTakeFirst(),
  );
  return known !== undefined;
}
