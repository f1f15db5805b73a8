/**
 * A cell formatted `000` or `"E"0000` holds 7 and shows 007 or E0007. The reader
 * gives only the 7, so such cells are first turned into the text that they show.
 */

const PADDED = /^((?:&quot;[^&]*&quot;|\\[^&])*)(0+)(?:;@)?$/;
const WHOLE_NUMBER_CELL = /<c ([^>]*)><v>(\d+)<\/v>/g;

const attribute = (tag: string, name: string) =>
  new RegExp(`\\b${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

type Show = (digits: string) => string;

/** How each style that pads or prefixes a number shows it, by the style's index. */
export function paddedStyles(stylesXml: string) {
  const formats = new Map<string, Show>();
  for (const [tag] of stylesXml.matchAll(/<numFmt [^<>]*>/g)) {
    const [, prefix = '', zeros] =
      PADDED.exec(attribute(tag, 'formatCode')) ?? [];
    const shown = prefix.replace(/&quot;|\\/g, '');
    if (zeros) {
      formats.set(
        attribute(tag, 'numFmtId'),
        (digits) => shown + digits.padStart(zeros.length, '0'),
      );
    }
  }
  const cellStyles = stylesXml.split(/<\/?cellXfs\b/)[1] ?? '';
  const styles = new Map<string, Show>();
  [...cellStyles.matchAll(/<xf\b[^<>]*>/g)].forEach(([tag], index) => {
    const show = formats.get(attribute(tag, 'numFmtId'));
    if (show) styles.set(String(index), show);
  });
  return styles;
}

export const showPadded = (sheetXml: string, styles: Map<string, Show>) =>
  sheetXml.replace(WHOLE_NUMBER_CELL, (cell, tag: string, digits: string) => {
    const show = styles.get(attribute(tag, 's'));
    return show && !/\bt="(?!n")/.test(tag)
      ? `<c r="${attribute(tag, 'r')}" t="str"><v>${show(digits)}</v>`
      : cell;
  });
