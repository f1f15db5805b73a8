// What file systems refuse, and what would disguise a name on screen.
const UNSAFE = /[\\/:*?"<>|\p{Cc}\p{Cs}\p{Bidi_Control}]+/gu;
const EXTENSION = /\.[a-z0-9]{1,8}$/i;

/** Four bytes a character and the extension stay within a name's 255 bytes. */
const MAX_STEM_LENGTH = 60;

/** Makes one harmless path segment of a name that someone typed. */
export function safeFileName(name: string): string {
  const extension = EXTENSION.exec(name)?.[0] ?? '';
  const stem = name
    .replace(EXTENSION, '')
    .replace(UNSAFE, ' ')
    .replace(/^[\s.]+/, '');
  const shortStem = Array.from(stem).slice(0, MAX_STEM_LENGTH).join('').trim();
  return (shortStem || 'file') + extension;
}

export const withExtension = (name: string, extension: string): string =>
  `${name.replace(EXTENSION, '')}.${extension}`;
