import {View} from 'react-native';
import styled from 'styled-components/native';
import {CountBadge} from 'components/CountBadge';
import {Column} from 'components/Flex';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {radius, size, space} from 'theme/tokens';
import type {MenuItem} from './menu';

interface Props {
  item: Omit<MenuItem, 'name'>;
  current?: boolean;
  onPress: () => unknown;
}

function linkProps({current, onPress}: Props) {
  return {
    role: 'link' as const,
    ...(current && {'aria-current': 'page'}),
    onPress: () => onPress(),
  };
}

/** An icon over its label, in the bottom bar and the rail. */
export function MenuTile(props: Props) {
  const {item, current = false} = props;
  const ink = current ? 'accent' : 'muted';
  return (
    <Tile {...linkProps(props)}>
      <Column
        paddingX={3}
        paddingY={1}
        rounded="chip"
        tone={current ? 'accent' : undefined}>
        <Icon path={item.icon} color={ink} />
      </Column>
      <Text
        variant="caption"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {item.label}
      </Text>
      <Corner>
        <CountBadge count={item.count} />
      </Corner>
    </Tile>
  );
}

/** An icon beside its label, in the side pane. */
export function MenuLine(props: Props) {
  const {item, current = false} = props;
  return (
    <Line {...linkProps(props)} $current={current}>
      <Icon
        path={item.icon}
        size="small"
        color={current ? 'accent' : 'muted'}
      />
      <Label bold={current} color={current ? 'accent' : 'text'}>
        {item.label}
      </Label>
      <CountBadge count={item.count} />
    </Line>
  );
}

// A wide badge may reach past a narrow tile.
const Tile = styled(Touchable)`
  overflow: visible;
  align-items: center;
  gap: ${space(0.5)};
  padding: ${space(1.5)} ${space(0.5)};
`;

const Corner = styled(View)`
  position: absolute;
  top: ${space(0.5)};
  left: 54%;
`;

const Line = styled(Touchable)<{$current: boolean}>`
  flex-direction: row;
  align-items: center;
  gap: ${space(3)};
  min-height: ${size('target')};
  padding: 0 ${space(3)};
  border-radius: ${radius('card')};
  background-color: ${({theme, $current}) =>
    $current ? theme.color.selected : 'transparent'};
`;

const Label = styled(Text)`
  flex-grow: 1;
`;
