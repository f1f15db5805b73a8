import {createContext, useContext} from 'react';
import styled from 'styled-components/native';
import type {ColorName} from 'theme/theme';
import {radius, size} from 'theme/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** Lets a header colour the icon buttons that a screen puts into it. */
export const IconButtonColor = createContext<ColorName>('muted');

interface Props {
  icon: string;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({icon, label, onPress, color, disabled}: Props) {
  const inherited = useContext(IconButtonColor);
  return (
    <Circle aria-label={label} disabled={disabled} onPress={() => onPress()}>
      <Icon path={icon} color={color ?? inherited} />
    </Circle>
  );
}

const Circle = styled(Touchable)`
  width: ${size('target')};
  height: ${size('target')};
  align-items: center;
  justify-content: center;
  border-radius: ${radius('round')};
  opacity: ${({disabled}) => (disabled ? 0.38 : 1)};
`;
