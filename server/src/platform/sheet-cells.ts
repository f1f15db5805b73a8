/** Text stays text, so `007` keeps its zeros. A date is `YYYY-MM-DD`. */
export type Cell = string | number | {date: string} | null | undefined;

// A spreadsheet set to semicolons starts a new cell after each ; and line break.
const FORMULA = /(^|[;\n])(?='*\s*[=+\-@＝＋－＠])/g;
const GUARDED = /(^|[;\n])'(?='*\s*[=+\-@＝＋－＠])/g;

/** Puts an apostrophe before CSV text that a spreadsheet would run. */
export const guardFormula = (text: string) => text.replace(FORMULA, "$1'");

/** The exact reverse, so that an export can be read back. */
export const unguardFormula = (text: string) =>
  text.includes("'") ? text.replace(GUARDED, '$1') : text;
