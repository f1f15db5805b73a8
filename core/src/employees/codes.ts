import {countBy, maxBy} from 'es-toolkit';
import {codeKeyOf} from './text';

const FIRST_CODE = 'E001';
// Twelve digits at most, so that the number is exact everywhere, and room to grow.
const NUMBERED = /^(.*?)(\d{1,12})(\D*)$/;
const LONGEST_PATTERN = 48;

const partsOf = (code: string) =>
  code.length > LONGEST_PATTERN ? null : NUMBERED.exec(code);

/** A code's pattern is what stands round its last number: `e#` for E007 (E2). */
export function patternOf(code: string) {
  const parts = partsOf(code);
  return {
    codePattern: parts && codeKeyOf(`${parts[1]}#${parts[3]}`),
    codeNumber: parts && Number(parts[2]),
  };
}

/** The pattern that most of these codes follow, if any has a number. */
export function usualPattern(codes: string[]) {
  const patterns = codes.flatMap((code) => patternOf(code).codePattern ?? []);
  const counts = Object.entries(countBy(patterns, (pattern) => pattern));
  return maxBy(counts, ([, count]) => count)?.[0];
}

/** The code that follows one in its pattern, with the same padding. */
export function codeAfter(code: string | undefined) {
  const [, prefix, digits, suffix] = partsOf(code ?? '') ?? [];
  if (!digits) return FIRST_CODE;
  const next = String(Number(digits) + 1).padStart(digits.length, '0');
  return `${prefix}${next}${suffix}`;
}

/** Gives one free code after another, given all that are taken. */
export function freeCodes(taken: string[]) {
  const keys = new Set(taken.map(codeKeyOf));
  const usual = usualPattern(taken);
  let last = maxBy(
    taken.filter((code) => patternOf(code).codePattern === usual),
    (code) => patternOf(code).codeNumber ?? 0,
  );
  return () => {
    do last = codeAfter(last);
    while (keys.has(codeKeyOf(last)));
    return last;
  };
}
