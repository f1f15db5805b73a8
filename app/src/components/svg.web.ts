// A browser draws these itself, which spares it the library.
export const Svg = 'svg';
export const Path = 'path';
export const Rect = 'rect';
