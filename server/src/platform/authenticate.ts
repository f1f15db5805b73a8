import {hash} from 'node:crypto';
import type {AnonymousCall, Call, Services} from './context';
import {prepareUnscoped} from './database/prepare';
import {Db, Tx} from './database/scope';
import {DatabaseUnavailable} from './database/store';
import {organisationAt} from './organisations';
import {PERSON_COLUMNS, toPerson} from './people';
import {Refusal} from './refusal';
import {isLiveAccess, spendReplaced} from './tokens';

/** Tokens and codes are long and random, so a fast hash keeps them safe. */
export const digest = (secret: string) => hash('sha256', secret, 'base64url');

const selectCaller = prepareUnscoped(({kysely}, params: {hash: string}) =>
  kysely
    .selectFrom('tokens')
    .innerJoin('employees', (join) =>
      join
        .onRef('employees.orgId', '=', 'tokens.orgId')
        .onRef('employees.id', '=', 'tokens.employeeId'),
    )
    .innerJoin('organisations', 'organisations.orgId', 'tokens.orgId')
    .select(PERSON_COLUMNS)
    .select([
      'tokens.orgId',
      'signInId',
      'issuedAt',
      'expiresAt',
      'replaces',
      'organisations.version',
      'dueAt',
    ])
    .where('hash', '=', params.hash)
    .where('kind', '=', 'access'),
);

/** One write for each refresh. While nothing can be written, reads go on, and the next call tries again. */
const noteFirstUse = (
  {services, now}: AnonymousCall,
  orgId: string,
  token: {hash: string; replaces: string},
) =>
  services.database
    .write((transaction) =>
      spendReplaced(new Tx(transaction, orgId), token, now),
    )
    .catch((error: unknown) => {
      if (!(error instanceof DatabaseUnavailable)) throw error;
    });

/** Carries out what an organisation has scheduled, if that is due. */
export type SettleDue = (services: Services, orgId: string) => Promise<void>;

/** Reads the caller's role and state anew on every call (A6). */
export const createAuthenticator = (settleDue: SettleDue) =>
  async function authenticate(
    call: AnonymousCall,
    accessToken: string,
  ): Promise<Call> {
    const {services, now, address} = call;
    const {reader} = services.database;
    const token = {hash: digest(accessToken)};
    let [row] = await selectCaller(reader, token);
    if (row && row.dueAt !== null && row.dueAt <= now) {
      await settleDue(services, row.orgId);
      [row] = await selectCaller(reader, token);
    }
    if (row?.status === 'inactive') throw new Refusal(403, 'deactivated');
    if (!row || !isLiveAccess(row, now))
      throw new Refusal(401, 'not_signed_in');
    const {orgId, replaces} = row;
    if (replaces) await noteFirstUse(call, orgId, {...token, replaces});

    const db = new Db(reader, orgId);
    const org = await organisationAt(db, row.version);
    const {language, signInId} = row;
    return {
      services,
      now,
      address,
      language,
      db,
      org,
      me: toPerson(row),
      signInId,
    };
  };

export type Authenticate = ReturnType<typeof createAuthenticator>;
