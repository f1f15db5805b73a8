/** The smallest files that are recognised as what they claim to be. */

export const pdf = (text = 'Payslip') =>
  Buffer.from(`%PDF-1.4\n% ${text}\n%\xe2\xe3\xcf\xd3\n%%EOF\n`, 'latin1');

export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

export const JPEG = Buffer.from(
  'ffd8ffe000104a46494600010100000100010000ffd9',
  'hex',
);

export function pdfOfSize(bytes) {
  const content = Buffer.alloc(bytes, ' ');
  pdf().copy(content);
  return content;
}
