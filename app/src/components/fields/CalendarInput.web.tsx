import {useState} from 'react';
import {useTheme} from 'styled-components/native';
import type {CalendarInputProps} from './CalendarInput.types';
import {Field, FieldBox} from './Field';

/** The browser's own date and time inputs, which can be typed into. */
export function CalendarInput(props: CalendarInputProps) {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const invalid = Boolean(props.error);
  return (
    <Field {...props}>
      <FieldBox $invalid={invalid} $focused={focused}>
        <input
          ref={props.focusRef}
          type={props.mode}
          aria-label={props.label}
          aria-invalid={invalid}
          disabled={props.disabled}
          min={props.min}
          max={props.max ?? (props.mode === 'date' ? '9999-12-31' : undefined)}
          value={props.value ?? ''}
          onChange={(event) => props.onChange(event.target.value)}
          onKeyDown={(event) => event.key === 'Enter' && props.onSubmit?.()}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            height: theme.size.target,
            padding: `0 ${theme.space(3)}px`,
            border: 0,
            background: 'none',
            color: theme.color[props.disabled ? 'muted' : 'text'],
            fontSize: theme.type.large.size,
          }}
        />
      </FieldBox>
    </Field>
  );
}
