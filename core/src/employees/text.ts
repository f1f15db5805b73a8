import {deburr} from 'es-toolkit';

// Zero-width spaces and direction marks, which come along unseen with pasted text.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

export const cleanLine = (text: string) =>
  text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');

export const cleanParagraph = (text: string) =>
  text
    .split(/\r\n?|\n/)
    .map(cleanLine)
    .join('\n')
    .trim();

/** Text without case, accents and apostrophes, for search and sorting (E12). */
export const foldText = (text: string) =>
  text
    .replace(/['’‘ʼʻ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^ -~]+/g, deburr)
    // Only the accents of Latin, Greek and Cyrillic: Hindi and kana keep their marks.
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ς/g, 'σ')
    .normalize('NFC');

/** The form in which two employee codes are compared (E1). */
export const codeKeyOf = (code: string) => code.toLowerCase();
