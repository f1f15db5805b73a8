const WHOLE = 'require("react-native")';

/**
 * A Vite plugin. styled-components requires all of React Native, for shorthands such
 * as `styled.View`. The app writes `styled(View)`, which needs only `StyleSheet`.
 */
export const leanStyledComponents = () => ({
  name: 'lean-styled-components',
  transform: {
    filter: {id: /styled-components\.native\.esm\.js$/},
    handler: (code) => ({
      code: `${code.replace(WHOLE, '{StyleSheet}')}\nimport {StyleSheet} from 'react-native';`,
      map: null,
    }),
  },
});
