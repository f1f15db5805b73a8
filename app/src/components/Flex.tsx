import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {ColorName, Theme, Tone} from 'theme/theme';

/** Gaps and paddings are in steps of the theme's spacing. */
type Props = ComponentProps<typeof View> & {
  gap?: number;
  padding?: number;
  paddingX?: number;
  paddingY?: number;
  align?: 'flex-start' | 'center' | 'flex-end' | 'stretch' | 'baseline';
  justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
  grow?: boolean;
  wrap?: boolean;
  /** The background: a colour, or else the soft fill of `tone`. */
  ground?: ColorName;
  tone?: Tone;
  rounded?: keyof Theme['radius'];
  /** The side that has a dividing line. */
  line?: 'Top' | 'Right' | 'Bottom';
};

function Flex({
  direction,
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  grow,
  wrap,
  ground,
  tone,
  rounded,
  line,
  style,
  ...rest
}: Props & {direction: 'row' | 'column'}) {
  const theme = useTheme();
  // What is not asked for stays unset: in a browser, a zero here would win over `style`.
  const spaced = (steps?: number) =>
    steps === undefined ? undefined : theme.space(steps);
  return (
    <View
      {...rest}
      style={[
        {
          flexDirection: direction,
          gap: spaced(gap),
          paddingHorizontal: spaced(paddingX),
          paddingVertical: spaced(paddingY),
          alignItems: align,
          justifyContent: justify,
        },
        grow && {flex: 1},
        wrap && {flexWrap: 'wrap'},
        ground && {backgroundColor: theme.color[ground]},
        tone && {backgroundColor: theme.tone[tone].fill},
        rounded && {borderRadius: theme.radius[rounded]},
        line && {[`border${line}Width`]: 1, borderColor: theme.color.divider},
        style,
      ]}
    />
  );
}

export function Column(props: Props) {
  return <Flex direction="column" {...props} />;
}

export function Row(props: Props) {
  return <Flex direction="row" align="center" {...props} />;
}
