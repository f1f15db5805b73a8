import {useWindowDimensions} from 'react-native';
import {useTheme} from 'styled-components/native';

/** Which of the theme's breakpoints the window has reached. */
export function useWidth() {
  const {width} = useWindowDimensions();
  const {breakpoint} = useTheme();
  return {
    narrow: width < breakpoint.phone,
    desk: width >= breakpoint.desk,
    wide: width >= breakpoint.wide,
  };
}
