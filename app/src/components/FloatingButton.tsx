import {mdiPlus} from '@mdi/js';
import styled, {useTheme} from 'styled-components/native';
import {color, radius, size, space} from 'theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface FloatingAction {
  label: string;
  onPress: () => unknown;
  icon?: string;
}

/** Placed by the screen layouts, through their `floating` prop. */
export function FloatingButton({
  label,
  onPress,
  icon = mdiPlus,
}: FloatingAction) {
  const {shadow} = useTheme();
  return (
    <Pill
      aria-label={label}
      style={{boxShadow: shadow}}
      onPress={() => onPress()}>
      <Icon path={icon} color="onAction" />
      <Text bold variant="large" color="onAction" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pill>
  );
}

const Pill = styled(Touchable)`
  position: absolute;
  right: ${space(4)};
  bottom: ${space(4)};
  flex-direction: row;
  align-items: center;
  gap: ${space(2)};
  min-height: ${size('header')};
  padding: 0 ${space(5)} 0 ${space(4)};
  border-radius: ${radius('round')};
  background-color: ${color('action')};
`;
