import type {Store} from '../store';

export async function changeSignIns({kysely, dialect}: Store) {
  const tokens = kysely.schema.alterTable('tokens');
  const instant = dialect === 'sqlite' ? 'integer' : 'bigint';
  await tokens.addColumn('issuedAt', instant).execute();
  await tokens.addColumn('spentAt', instant).execute();
  await tokens.addColumn('replaces', 'text').execute();
}
