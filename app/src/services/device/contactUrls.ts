/** Digits and a leading plus only: `*` and `#` would be commands to the phone. */
export function phoneUrl(phone: string): string {
  // An extension, as in "555 0100 ext. 12", is not part of the number.
  const [number = ''] = /[+\d][^a-z,;#]*/i.exec(phone) ?? [];
  return `tel:${number.replace(/(?!^\+)\D/g, '')}`;
}

/** Encoded, so that an address cannot add a recipient or a body. */
export const mailUrl = (address: string): string =>
  `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
