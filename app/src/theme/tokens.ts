import type {ColorName, Theme} from './theme';

// Short ways to read the theme in a styled template: `padding: ${space(4)};`

interface Themed {
  theme: Theme;
}

export const color =
  (name: ColorName) =>
  ({theme}: Themed) =>
    theme.color[name];

export const space =
  (steps: number) =>
  ({theme}: Themed) =>
    `${theme.space(steps)}px`;

export const radius =
  (name: keyof Theme['radius']) =>
  ({theme}: Themed) =>
    `${theme.radius[name]}px`;

export const size =
  (name: keyof Theme['size']) =>
  ({theme}: Themed) =>
    `${theme.size[name]}px`;
