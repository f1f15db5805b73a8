import {darkPalette, lightPalette, type Palette} from './palettes';

const measures = {
  /** Spacing comes in steps of 4. */
  space: (steps: number) => steps * 4,
  radius: {control: 4, card: 8, chip: 16, round: 999},
  icon: {tiny: 16, small: 20, medium: 24, large: 32, huge: 40},
  type: {
    caption: {size: 12, line: 16, weight: '400'},
    body: {size: 14, line: 20, weight: '400'},
    large: {size: 16, line: 24, weight: '400'},
    heading: {size: 18, line: 24, weight: '600'},
    title: {size: 20, line: 28, weight: '600'},
    clock: {size: 40, line: 48, weight: '600'},
  },
  size: {
    target: 48,
    header: 56,
    tile: 100,
    rail: 104,
    pane: 256,
    listPane: 400,
    dialog: 480,
    form: 640,
    page: 880,
  },
  /** From `desk` the menu is a side rail; from `wide` it is a full pane. */
  breakpoint: {phone: 375, desk: 768, wide: 1100},
  shadow: '0px 2px 8px rgba(0, 0, 0, 0.24)',
} as const;

export type Theme = typeof measures & Palette & {dark: boolean};
export type ColorName = keyof Palette['color'];
export type Tone = keyof Palette['tone'];

export const lightTheme: Theme = {...measures, ...lightPalette, dark: false};
export const darkTheme: Theme = {...measures, ...darkPalette, dark: true};

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface DefaultTheme extends Theme {}
}
