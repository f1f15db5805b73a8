import {fileTypeFromBuffer} from 'file-type';
import {Refusal} from '../../../platform/refusal';
import type {Grid} from '../columns/grid';
import {readCsv} from './csv';
import {decodeText} from './text';
import {readWorkbook} from './xlsx';

/** Office keeps a protected workbook in the container of an .xls, under this name. */
const ENCRYPTED = Buffer.from('EncryptedPackage', 'utf16le');

const WORKBOOKS = /^(xl[st][xm]|zip)$/;

// Other signatures are so short that text has them too: "BM" begins a bitmap.
const FOREIGN =
  /^(pdf|od[stp]|docx|pptx|rtf|xml|png|jpg|gif|webp|heic|gz|7z|rar)$/;

/** A file's sheets, whatever its name says. Text has one, and an encoding. */
export async function readGrids(
  bytes: Buffer,
  chosenEncoding?: string,
): Promise<{grids: Grid[]; encoding: string | null}> {
  if (bytes.length === 0) throw new Refusal(422, 'import_empty');
  const type = await fileTypeFromBuffer(bytes).then(
    (found) => found?.ext ?? '',
    // Only an archive is read far enough to fail.
    () => 'zip',
  );
  if (WORKBOOKS.test(type))
    return {grids: await readWorkbook(bytes), encoding: null};
  if (type === 'cfb') {
    throw bytes.includes(ENCRYPTED)
      ? new Refusal(422, 'import_protected')
      : new Refusal(415, 'import_old_excel');
  }
  if (FOREIGN.test(type)) {
    const params = {type: type.toUpperCase()};
    throw new Refusal(415, 'import_wrong_type', {params});
  }
  const {text, encoding} = decodeText(bytes, chosenEncoding);
  return {grids: [{name: null, lines: readCsv(text)}], encoding};
}
