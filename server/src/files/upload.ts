import {MEGABYTE, fileMime} from '@hrms/core';
import {sumBy} from 'es-toolkit';
import {fileTypeFromBuffer} from 'file-type';
import {type Call, type WriteContext, write} from '../platform/context';
import {newId} from '../platform/ids';
import {Refusal} from '../platform/refusal';
import {chargeQuota, countsWhenUploaded} from './quota';
import {UNUSED} from './store';

const MAX_UNUSED_FILES = 200;
const MAX_UNUSED_BYTES = 100 * MEGABYTE;

/** A file's content decides its type, whatever its name or its sender says (F1). */
async function typeOf(data: Buffer) {
  const detected = await fileTypeFromBuffer(data).catch(() => undefined);
  const {data: mime} = fileMime.safeParse(detected?.mime);
  if (!mime) throw new Refusal(415, 'file_wrong_type', {field: 'file'});
  return mime;
}

async function refuseHoarding({db, me}: WriteContext, sizeBytes: number) {
  await db.lockEmployee(me.id);
  const unused = await db
    .from('files')
    .select('sizeBytes')
    .where('ownerId', '=', me.id)
    .where(UNUSED)
    .execute();
  const bytes = sizeBytes + sumBy(unused, (file) => file.sizeBytes);
  if (unused.length >= MAX_UNUSED_FILES || bytes > MAX_UNUSED_BYTES) {
    throw new Refusal(429, 'too_many_uploads', {field: 'file'});
  }
}

export async function uploadFile(call: Call, data: Buffer) {
  const file = {id: newId(), mime: await typeOf(data), sizeBytes: data.length};
  await write(call, async (context) => {
    await refuseHoarding(context, file.sizeBytes);
    if (countsWhenUploaded(context))
      await chargeQuota(context, file.sizeBytes, 'file');
    await context.db.insert('files', [
      {...file, ownerId: call.me.id, uses: 0, createdAt: call.now, data},
    ]);
  });
  return file;
}
