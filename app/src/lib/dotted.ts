// Hebrew, Arabic and the other scripts that run from right to left.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Else such a name would turn the line round, and take the digits beside it along. */
const isolated = (part: string) =>
  RIGHT_TO_LEFT.test(part) ? `\u200e\u2068${part}\u2069` : part;

/** One line of parts that may hold people's text. Empty ones are left out. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.flatMap((part) => (part ? isolated(part) : [])).join(' · ');
