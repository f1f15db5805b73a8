import {
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiRadioboxBlank,
  mdiRadioboxMarked,
} from '@mdi/js';
import styled from 'styled-components/native';
import {radius, size, space} from 'theme/tokens';
import {Column} from '../Flex';
import {Icon} from '../Icon';
import type {Option} from '../sheets/OptionSheet';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field, FieldNote, type FieldProps} from './Field';
import {SwitchMark} from './SwitchMark';

const marks = {
  checkbox: {on: mdiCheckboxMarked, off: mdiCheckboxBlankOutline},
  radio: {on: mdiRadioboxMarked, off: mdiRadioboxBlank},
};

interface ChoiceProps extends FieldProps<boolean> {
  /** Only the mark, as in a list row. Screen readers still get the label. */
  bare?: boolean;
}

function Choice(props: ChoiceProps & {role: keyof typeof marks | 'switch'}) {
  const {role, label, hint, bare} = props;
  const checked = props.value === true;
  return (
    <Column>
      <Line
        role={role}
        aria-label={label}
        aria-checked={checked}
        disabled={props.disabled}
        $markLast={role === 'switch'}
        onPress={() => props.onChange(!checked)}>
        {role === 'switch' ? (
          <SwitchMark on={checked} />
        ) : (
          <Icon
            path={marks[role][checked ? 'on' : 'off']}
            color={checked ? 'action' : 'muted'}
          />
        )}
        {!bare && (
          <Column grow>
            <Text variant="large">{label}</Text>
            {hint ? <Text color="muted">{hint}</Text> : null}
          </Column>
        )}
      </Line>
      <FieldNote error={props.error} />
    </Column>
  );
}

export function Checkbox(props: ChoiceProps) {
  return <Choice role="checkbox" {...props} />;
}

export function SwitchField(props: FieldProps<boolean>) {
  return <Choice role="switch" {...props} />;
}

export function RadioGroup<Value>(
  props: FieldProps<Value> & {options: Option<Value>[]},
) {
  return (
    <Field {...props}>
      <Column role="radiogroup" aria-label={props.label}>
        {props.options.map(({value, label, hint}, index) => (
          <Choice
            key={index}
            role="radio"
            label={label}
            hint={hint}
            disabled={props.disabled}
            value={value === props.value}
            onChange={() => props.onChange(value)}
          />
        ))}
      </Column>
    </Field>
  );
}

const Line = styled(Touchable)<{$markLast: boolean}>`
  flex-direction: ${({$markLast}) => ($markLast ? 'row-reverse' : 'row')};
  align-items: center;
  justify-content: center;
  gap: ${space(3)};
  min-width: ${size('target')};
  min-height: ${size('target')};
  padding: ${space(1)} 0;
  border-radius: ${radius('control')};
  opacity: ${({disabled}) => (disabled ? 0.45 : 1)};
`;
