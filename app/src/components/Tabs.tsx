import {ScrollView} from 'react-native';
import styled from 'styled-components/native';
import {color, size, space} from 'theme/tokens';
import {useWidth} from 'theme/useWidth';
import {CountBadge} from './CountBadge';
import {Row} from './Flex';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value> {
  tabs: {value: Value; label: string; count?: number}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>(props: Props<Value>) {
  const {narrow} = useWidth();
  return (
    <Bar
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{flexGrow: 1}}>
      <Line role="tablist" align="stretch">
        {props.tabs.map(({value, label, count}) => {
          const selected = value === props.value;
          return (
            <Tab
              key={value}
              role="tab"
              aria-selected={selected}
              $selected={selected}
              onPress={() => props.onChange(value)}>
              <Text
                bold
                variant={narrow ? 'caption' : 'body'}
                color={selected ? 'accent' : 'muted'}>
                {label}
              </Text>
              <CountBadge count={count} />
            </Tab>
          );
        })}
      </Line>
    </Bar>
  );
}

const Line = styled(Row)`
  flex-grow: 1;
`;

// Long words and large text make the bar scroll sideways.
const Bar = styled(ScrollView)`
  flex-grow: 0;
  flex-shrink: 0;
  background-color: ${color('surface')};
`;

const Tab = styled(Touchable)<{$selected: boolean}>`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space(1)};
  min-height: ${size('target')};
  padding: ${space(1)};
  border-bottom-width: 3px;
  border-color: ${({theme, $selected}) =>
    $selected ? theme.color.brand : 'transparent'};
`;
