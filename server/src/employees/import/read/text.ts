import {legacyHookDecode, normalizeEncoding} from '@exodus/bytes/encoding.js';
import {chardet} from 'jschardet';
import {Refusal} from '../../../platform/refusal';

/** The detector's names for the encodings of I2, and their standard labels. */
const LABELS: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp1252: 'windows-1252',
};

function detectEncoding(bytes: Uint8Array) {
  const {encoding} = chardet.detect(bytes, {
    // Among all encodings, a short list of names passes for Baltic or Turkish.
    includeEncodings: Object.keys(LABELS),
    maxBytes: bytes.length,
    compatNames: false,
  });
  const label = LABELS[encoding ?? ''];
  if (!label) throw new Refusal(415, 'import_not_text');
  return label;
}

export function decodeText(bytes: Uint8Array, chosen?: string) {
  const encoding = chosen ?? detectEncoding(bytes);
  if (!normalizeEncoding(encoding))
    throw new Refusal(422, 'import_bad_encoding', {field: 'encoding'});
  return {encoding, text: legacyHookDecode(bytes, encoding)};
}
