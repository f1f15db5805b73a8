import {mdiCheck} from '@mdi/js';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {Sheet} from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: string;
}

interface Props<Value> {
  visible?: boolean;
  title: string;
  options: Option<Value>[];
  /** The option to tick. A menu of actions has none. */
  value?: Value;
  onChange: (value: Value) => unknown;
  onClose: () => void;
}

/** A short list to choose from. It closes by itself after a choice. */
export function OptionSheet<Value>(props: Props<Value>) {
  const {options, onChange, onClose} = props;
  return (
    <Sheet flush visible={props.visible} title={props.title} onClose={onClose}>
      {options.map(({value, label, hint, icon}, index) => {
        const chosen = 'value' in props && value === props.value;
        return (
          <ListRow
            key={index}
            title={label}
            subtitle={hint}
            selected={chosen}
            leading={icon ? <Icon path={icon} /> : null}
            trailing={chosen && <Icon path={mdiCheck} color="accent" />}
            onPress={() => {
              onClose();
              onChange(value);
            }}
          />
        );
      })}
    </Sheet>
  );
}
