import {useWindowDimensions, type ViewStyle} from 'react-native';
import {useTheme} from 'styled-components/native';

/**
 * The style of a part of a wrapping row that needs this many steps for its words.
 * The need grows with the phone's text size, so the row wraps before a word breaks.
 */
export function useTextRoom(steps: number): ViewStyle {
  const {fontScale} = useWindowDimensions();
  const {space} = useTheme();
  return {flexBasis: space(steps) * fontScale, flexGrow: 1, flexShrink: 1};
}
