/** The file format allows spellings that the reader gets wrong, so they are rewritten. */

const DATE_SYSTEM = /\sdate1904\s*=\s*(["'])\s*(?:true|1)\s*\1/;
const HAS_TYPED_CELL = /\st=["'][bd]["']/;
/** Up to the end of the value. A formula can stand before it, and any tag can have a prefix. */
const TYPED_CELL =
  /(<(?:\w+:)?c\s(?:[^<>]*\s)?t=["'])([bd])(["'][^<>/]*>\s*(?:<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?\s*)?<(?:\w+:)?v>)([^<]*)/g;

const BOOLEANS = new Map([
  ['true', '1'],
  ['false', '0'],
]);

/** The reader takes only `1` for true, and would put every date four years early. */
export const respellWorkbook = (xml: string) =>
  xml.replace(DATE_SYSTEM, ' date1904="1"');

/** The date as written, with no change of zone; or the time, on the calendar's day zero. */
function dateText(value: string) {
  const time = /^(?:1899-12-3[01])?T?(\d\d:\d\d)|^1904-01-01T(\d\d:\d\d)/.exec(
    value,
  );
  return time?.[1] ?? time?.[2] ?? value.replace(/T.*/, '');
}

/** The reader would take a date cell's text in the server's zone, and refuse `true`. */
export const respellCells = (xml: string) =>
  HAS_TYPED_CELL.test(xml)
    ? xml.replace(
        TYPED_CELL,
        (_, start: string, type: string, middle: string, written: string) => {
          const value = written.trim();
          return type === 'd'
            ? `${start}str${middle}${dateText(value)}`
            : `${start}b${middle}${BOOLEANS.get(value) ?? value}`;
        },
      )
    : xml;
