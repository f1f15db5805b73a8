import {noteTap, useShieldedPoint} from 'lib/lastTap';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {space} from 'theme/tokens';

/** Keeps the second half of a double tap from what has just appeared under the finger. It must fill the window. */
export function TapShield({children}: {children: ReactNode}) {
  const point = useShieldedPoint();
  return (
    <Window onStartShouldSetResponderCapture={noteTap}>
      {children}
      {point && (
        <Patch collapsable={false} style={{left: point.x, top: point.y}} />
      )}
    </Window>
  );
}

const Window = styled(View)`
  flex: 1;
  overflow: hidden;
`;

const Patch = styled(View)`
  position: absolute;
  width: ${space(12)};
  height: ${space(12)};
  margin: ${space(-6)};
`;
