import type {ComponentProps, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import styled from 'styled-components/native';
import {color} from 'theme/tokens';

type Props = Omit<ComponentProps<typeof Pressable>, 'children' | 'style'> & {
  children?: ReactNode;
  style?: ComponentProps<typeof View>['style'];
};

/** The base of everything that can be pressed: a button by default, which shows hover and press. */
export function Touchable({children, style, ...rest}: Props) {
  // The chosen row or menu entry is tinted already.
  const current = 'aria-current' in rest;
  return (
    <Pressable role="button" {...rest} style={[{overflow: 'hidden'}, style]}>
      {({pressed, hovered}: {pressed: boolean; hovered?: boolean}) => (
        <>
          {children}
          {(pressed || (hovered && !current)) && <Shade $pressed={pressed} />}
        </>
      )}
    </Pressable>
  );
}

const Shade = styled(View)<{$pressed: boolean}>`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  pointer-events: none;
  background-color: ${({$pressed}) => color($pressed ? 'pressed' : 'hover')};
`;
