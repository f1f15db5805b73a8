import {mdiCheck} from '@mdi/js';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {color, radius, space} from 'theme/tokens';
import {Icon} from '../Icon';

/** Only the picture of a switch: its whole row is the control. */
export function SwitchMark({on}: {on: boolean}) {
  return (
    <Track $on={on}>
      <Thumb $on={on}>
        {on && <Icon path={mdiCheck} size="tiny" color="action" />}
      </Thumb>
    </Track>
  );
}

const Track = styled(View)<{$on: boolean}>`
  width: ${space(13)};
  height: ${space(8)};
  justify-content: center;
  align-items: ${({$on}) => ($on ? 'flex-end' : 'flex-start')};
  padding: 0 ${space(1)};
  border-radius: ${radius('round')};
  background-color: ${({$on}) => color($on ? 'action' : 'outline')};
`;

const Thumb = styled(View)<{$on: boolean}>`
  width: ${space(6)};
  height: ${space(6)};
  align-items: center;
  justify-content: center;
  border-radius: ${radius('round')};
  background-color: ${({$on}) => color($on ? 'onAction' : 'surface')};
`;
