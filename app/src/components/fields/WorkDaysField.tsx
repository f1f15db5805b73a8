import styled from 'styled-components/native';
import {MONDAY_FIRST} from 'lib/format';
import {useFormat} from 'lib/useFormat';
import {color, radius, size, space} from 'theme/tokens';
import {useWidth} from 'theme/useWidth';
import {Row} from '../Flex';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field, type FieldProps} from './Field';

/** Its value lists the days of the week, with 0 for Sunday. */
export function WorkDaysField(props: FieldProps<number[]>) {
  const format = useFormat();
  const {narrow} = useWidth();
  const days = props.value ?? [];
  const toggle = (day: number) =>
    props.onChange(
      days.includes(day)
        ? days.filter((other) => other !== day)
        : [...days, day].sort(),
    );
  return (
    <Field {...props}>
      <Week wrap role="group" aria-label={props.label}>
        {MONDAY_FIRST.map((day) => {
          const on = days.includes(day);
          return (
            <Day
              key={day}
              role="checkbox"
              aria-checked={on}
              aria-label={format.weekday(day)}
              disabled={props.disabled}
              $on={on}
              $narrow={narrow}
              onPress={() => toggle(day)}>
              <Text bold={on} color={on ? 'onBrand' : 'muted'}>
                {format.shortWeekday(day)}
              </Text>
            </Day>
          );
        })}
      </Week>
    </Field>
  );
}

const Week = styled(Row)`
  gap: 1px;
  overflow: hidden;
  border: 1px solid ${color('outline')};
  border-radius: ${radius('control')};
  background-color: ${color('divider')};
`;

// Where seven do not fit, four and three look better than six and one.
const Day = styled(Touchable)<{$on: boolean; $narrow: boolean}>`
  flex-grow: 1;
  min-width: ${({$narrow}) => ($narrow ? '22%' : space(10.5))};
  min-height: ${size('target')};
  align-items: center;
  justify-content: center;
  padding: ${space(1)};
  background-color: ${({$on}) => color($on ? 'brand' : 'surface')};
`;
