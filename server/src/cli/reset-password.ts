import {HOUR_MS, fields} from '@hrms/core';
import {linkTo, mintCode, voidCodes} from '../employees';
import {now} from '../platform/clock';
import {applyMigrations} from '../platform/database/migrate';
import {Tx} from '../platform/database/scope';
import type {Database} from '../platform/database/store';
import {readOrganisation} from '../platform/organisations';
import {OperatorError} from '../platform/refusal';
import {type Settings, localAddress} from '../platform/settings';

/** The way back in for an admin with no mail and no second admin. */
export const resetLinks = (
  database: Database,
  settings: Settings,
  email: string,
) =>
  database.write(async (transaction) => {
    await applyMigrations(transaction);
    const accounts = await transaction.store.kysely
      .selectFrom('employees')
      .select(['orgId', 'id'])
      .where('email', '=', fields.email.catch('').parse(email))
      .where('status', '=', 'active')
      .execute();
    if (accounts.length === 0) {
      throw new OperatorError(
        `Nobody active signs in as ${email}: check the address, and DATA_DIR or DATABASE_URL.`,
      );
    }
    const origin = settings.publicUrl ?? localAddress(settings);
    const lines = [
      'Open the link within an hour to choose a new password. It works once.',
    ];
    for (const {orgId, id} of accounts) {
      const db = new Tx(transaction, orgId);
      await voidCodes(db, [id]);
      const code = await mintCode(db, {
        kind: 'reset',
        employeeId: id,
        expiresAt: now() + HOUR_MS,
      });
      lines.push(
        `${(await readOrganisation(db)).name}: ${linkTo(origin, 'reset', code)}`,
      );
    }
    return lines.join('\n');
  });
