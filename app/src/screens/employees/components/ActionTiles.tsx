import {Row} from 'components/Flex';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import styled from 'styled-components/native';
import {radius, size, space} from 'theme/tokens';

interface TileAction {
  label: string;
  icon: string;
  onPress: () => unknown;
  danger?: boolean;
}

/** A row of actions, each an icon over its name. */
export function ActionTiles({
  actions,
  disabled,
}: {
  actions: TileAction[];
  disabled?: boolean;
}) {
  return (
    <Row wrap align="stretch">
      {actions.map(({label, icon, onPress, danger}) => (
        <Tile
          key={label}
          aria-label={label}
          disabled={disabled}
          onPress={() => onPress()}>
          <Icon path={icon} color={danger ? 'danger' : 'accent'} />
          <Text variant="caption" align="center">
            {label}
          </Text>
        </Tile>
      ))}
    </Row>
  );
}

const Tile = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  gap: ${space(1)};
  min-width: ${size('target')};
  padding: ${space(2)} ${space(0.5)};
  border-radius: ${radius('card')};
  opacity: ${({disabled}) => (disabled ? 0.45 : 1)};
`;
