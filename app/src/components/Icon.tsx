import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {ColorName, Theme, Tone} from 'theme/theme';
import {Path, Svg} from './svg';

interface Props {
  /** A path from `@mdi/js`. */
  path: string;
  size?: keyof Theme['icon'];
  color?: ColorName;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({path, size = 'medium', color = 'muted', tone}: Props) {
  const theme = useTheme();
  const side = theme.icon[size];
  return (
    <View aria-hidden>
      <Svg width={side} height={side} viewBox="0 0 24 24">
        <Path
          d={path}
          fill={tone ? theme.tone[tone].text : theme.color[color]}
        />
      </Svg>
    </View>
  );
}
