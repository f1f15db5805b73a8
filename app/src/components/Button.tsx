import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import type {ColorName} from 'theme/theme';
import {radius, size, space} from 'theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Look {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const looks = {
  main: {text: 'onAction', fill: 'action'},
  secondary: {text: 'text', fill: 'surface', border: 'outline'},
  danger: {text: 'onDanger', fill: 'danger'},
  dangerOutline: {text: 'danger', fill: 'surface', border: 'danger'},
  link: {text: 'accent'},
} satisfies Record<string, Look>;

const DISABLED: Look = {text: 'muted', fill: 'divider'};

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof looks;
  icon?: string;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares the free width of its row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  busy = false,
  disabled = false,
  grow = false,
}: ButtonProps) {
  const theme = useTheme();
  const usual: Look = looks[variant];
  const look = !disabled
    ? usual
    : usual.fill
      ? DISABLED
      : {text: DISABLED.text};
  return (
    <Frame
      $look={look}
      $grow={grow}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}>
      {busy ? (
        <ActivityIndicator aria-hidden color={theme.color[look.text]} />
      ) : (
        icon && <Icon path={icon} size="small" color={look.text} />
      )}
      <Text
        bold
        align="center"
        color={look.text}
        variant={look.fill ? 'large' : 'body'}>
        {label}
      </Text>
    </Frame>
  );
}

const Frame = styled(Touchable)<{$look: Look; $grow: boolean}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  flex-grow: ${({$grow}) => ($grow ? 1 : 0)};
  max-width: 100%;
  gap: ${space(2)};
  min-height: ${size('target')};
  padding: ${space(2)} ${({$look}) => space($look.fill ? 5 : 2)};
  border-radius: ${radius('control')};
  border-width: ${({$look}) => ($look.border ? 1 : 0)}px;
  border-color: ${({theme, $look}) => theme.color[$look.border ?? 'outline']};
  background-color: ${({theme, $look}) =>
    $look.fill ? theme.color[$look.fill] : 'transparent'};
`;
