import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';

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
};

function Flex({
  direction,
  gap = 0,
  padding = 0,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  grow,
  wrap,
  style,
  ...rest
}: Props & {direction: 'row' | 'column'}) {
  const {space} = useTheme();
  return (
    <View
      {...rest}
      style={[
        {
          flexDirection: direction,
          gap: space(gap),
          paddingHorizontal: space(paddingX),
          paddingVertical: space(paddingY),
          alignItems: align,
          justifyContent: justify,
        },
        grow && {flex: 1},
        wrap && {flexWrap: 'wrap'},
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
