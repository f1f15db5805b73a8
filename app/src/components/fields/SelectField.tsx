import {OptionSheet, type Option} from '../sheets/OptionSheet';
import type {FieldProps} from './Field';
import {PickerRow} from './PickerRow';

interface Props<Value> extends FieldProps<Value> {
  options: Option<Value>[];
  icon?: string;
  placeholder?: string;
}

/** One of a short list, chosen in a sheet. */
export function SelectField<Value>(props: Props<Value>) {
  const chosen = props.options.find(({value}) => value === props.value);
  return (
    <PickerRow
      {...props}
      text={chosen?.label}
      sheet={(close) => (
        <OptionSheet
          title={props.label}
          options={props.options}
          value={chosen?.value}
          onChange={props.onChange}
          onClose={close}
        />
      )}
    />
  );
}
