import {EventEmitter, once} from 'node:events';
import {Tx} from '../../src/platform/database/scope.ts';

/** Makes a person's writes wait, until the result is called. */
export async function holdLock({database}, {employee: {orgId, id}}) {
  const gate = new EventEmitter();
  void database.write(async (transaction) => {
    await new Tx(transaction, orgId).lockEmployee(id);
    gate.emit('shut');
    await once(gate, 'open');
  });
  await once(gate, 'shut');
  return () => gate.emit('open');
}
