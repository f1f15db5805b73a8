import * as z from 'zod';

/**
 * A backup is gzipped JSON lines: this header, then batches of rows, table by
 * table. Gzip's checksum shows a file that is damaged or cut off.
 */
export const header = z.object({
  hrmsBackup: z.literal(1),
  migrations: z.array(z.string()),
});

const name = z.string().regex(/^\w+$/);

export const batch = z.object({
  table: name,
  columns: z.array(name),
  rows: z.custom<Cell[][]>(Array.isArray),
});

type Cell = string | number | null | {base64: string};

export const toCell = (value: unknown) =>
  (Buffer.isBuffer(value) ? {base64: value.toString('base64')} : value) as Cell;

export const fromCell = (cell: Cell | undefined) =>
  cell && typeof cell === 'object' ? Buffer.from(cell.base64, 'base64') : cell;
