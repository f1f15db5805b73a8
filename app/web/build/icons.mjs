import icons from '@mdi/js';

const ICON_IMPORT = /import\s*{([^}]*)}\s*from '@mdi\/js';/;

/** A Vite plugin. As one module, every screen's icons would load with the first screen. */
export const inlineIcons = () => ({
  name: 'inline-icons',
  enforce: 'pre',
  transform: {
    filter: {code: ICON_IMPORT},
    handler: (code) => ({
      code: code.replace(ICON_IMPORT, (_import, names) =>
        names.replace(
          /(\w+),?/g,
          (_, name) => `const ${name} = '${icons[name]}';`,
        ),
      ),
      map: null,
    }),
  },
});
