import {IMPORT_FIELDS, type ImportField} from '@hrms/core';
import {HEADERS} from './headers';
import {squeeze} from './words';

export interface Meaning {
  field: ImportField;
  /** Lower is better. */
  rank: number;
  /** It only continues another column, as a city does a street. */
  joins: boolean;
}

const LONGEST_HEADER = 200;

const keyOf = (header: string) =>
  squeeze(header.replace(/#/g, 'number').replace(/ del? /gi, ' '))
    .replace(/^(direccion)?correo(electronico)?/, 'correo')
    .replace(/mail(address|id)/, 'mail');

const meanings = new Map<string, Meaning>();
for (const field of IMPORT_FIELDS) {
  HEADERS[field].split(/,\s+/).forEach((header, rank) => {
    const meaning = {field, rank, joins: header.startsWith('+')};
    if (!meanings.has(keyOf(header))) meanings.set(keyOf(header), meaning);
  });
}

// "Email (emergency contact)" is not an email column with a remark.
const SOMEONE_ELSE = /manager|supervisor|emergenc|spouse|kin|responsable|jefe/i;

/** A header as written, and else without remarks such as "[Required]". */
export function meaningOf(header: string) {
  if (header.length > LONGEST_HEADER) return undefined;
  const remarks = /\(.*?\)|\[.*?\]|\b(required|optional)\b/gi;
  const [name, remark] = [header.replace(remarks, ''), header.match(remarks)];
  const asWritten = meanings.get(keyOf(header));
  if (asWritten || !remark) return asWritten;
  const turned = meanings.get(keyOf(`${remark.join('')} ${name}`));
  if (turned || SOMEONE_ELSE.test(remark.join())) return turned;
  return meanings.get(keyOf(name));
}
