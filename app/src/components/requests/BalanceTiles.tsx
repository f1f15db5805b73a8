import type {LeaveBalance} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled, {css} from 'styled-components/native';
import {useFormat} from 'lib/useFormat';
import {color, radius, size, space} from 'theme/tokens';
import {useTextRoom} from 'theme/useTextRoom';
import {Column, Row} from '../Flex';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface Props {
  balances: LeaveBalance[];
  /** Makes the tiles a choice of one leave type. */
  choice?: {label: string; value: string; onChange: (id: string) => void};
}

/** A tile for each leave type, with the days that are left of it. */
export function BalanceTiles({balances, choice}: Props) {
  const room = useTextRoom(21);
  return (
    <Row
      wrap
      gap={2}
      align="stretch"
      {...(choice && {role: 'radiogroup', 'aria-label': choice.label})}>
      {balances.map((balance) => {
        const id = balance.leaveTypeId;
        const chosen = id === choice?.value;
        return choice ? (
          <ChoiceTile
            key={id}
            style={room}
            role="radio"
            aria-checked={chosen}
            $chosen={chosen}
            onPress={() => choice.onChange(id)}>
            <Figures {...balance} />
          </ChoiceTile>
        ) : (
          <Tile key={id} accessible style={room}>
            <Figures {...balance} />
          </Tile>
        );
      })}
    </Row>
  );
}

function Figures({name, balance}: LeaveBalance) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      <Name justify="center">
        <Text bold align="center" numberOfLines={4}>
          {name}
        </Text>
      </Name>
      <Text variant="title" color={balance < 0 ? 'danger' : 'accent'}>
        {format.number(balance)}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {t('leave.left', {count: balance})}
      </Text>
    </>
  );
}

// Keeps the figures of a row of tiles on one line, however the names wrap.
const Name = styled(Column)`
  flex-grow: 1;
  align-self: stretch;
`;

const tile = css`
  max-width: ${space(52)};
  min-height: ${size('tile')};
  align-items: center;
  justify-content: center;
  padding: ${space(2)} ${space(1)};
  border: 1px solid ${color('divider')};
  border-radius: ${radius('card')};
  background-color: ${color('surface')};
`;

const Tile = styled(View)`
  ${tile}
`;

const ChoiceTile = styled(Touchable)<{$chosen: boolean}>`
  ${tile}
  border-width: ${({$chosen}) => ($chosen ? 3 : 1)}px;
  padding: ${({$chosen}) => space($chosen ? 1.5 : 2)}
    ${({$chosen}) => space($chosen ? 0.5 : 1)};
  border-color: ${({$chosen}) => color($chosen ? 'accent' : 'outline')};
  background-color: ${({$chosen}) => color($chosen ? 'selected' : 'surface')};
`;
