import type {ComponentProps} from 'react';
import {Text as NativeText} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {ColorName, Theme, Tone} from 'theme/theme';

type Props = ComponentProps<typeof NativeText> & {
  variant?: keyof Theme['type'];
  color?: ColorName;
  /** The text colour of a tone, for text on that tone's fill. */
  tone?: Tone;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of its row. */
  grow?: boolean;
  /** Makes it a heading for screen readers. The screen's title is level 1. */
  level?: 1 | 2 | 3;
};

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  bold,
  align = 'left',
  grow,
  level,
  style,
  ...rest
}: Props) {
  const theme = useTheme();
  const type = theme.type[variant];
  return (
    <NativeText
      {...(level && {role: 'heading', 'aria-level': level})}
      {...rest}
      style={[
        {
          color: tone ? theme.tone[tone].text : theme.color[color],
          fontSize: type.size,
          lineHeight: type.line,
          fontWeight: bold ? '600' : type.weight,
          textAlign: align,
          flexShrink: 1,
        },
        grow && {flex: 1},
        style,
      ]}
    />
  );
}

/** Small grey text: a label above a value, or a hint. */
export const Caption = (props: Props) => (
  <Text variant="caption" color="muted" {...props} />
);
