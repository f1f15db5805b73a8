import {mdiCheck} from '@mdi/js';
import {useState} from 'react';
import {Platform} from 'react-native';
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
  const [waiting, setWaiting] = useState<() => void>();
  // An action may open a sheet, a picker or the share sheet, which iOS refuses until this one is gone.
  const waits = Platform.OS === 'ios' && !('value' in props);

  function choose(value: Value) {
    const finish = () => {
      setWaiting(undefined);
      onClose();
      onChange(value);
    };
    if (waits) setWaiting(() => finish);
    else finish();
  }

  return (
    <Sheet flush title={props.title} leaveFor={waiting} onClose={onClose}>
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
            onPress={() => choose(value)}
          />
        );
      })}
    </Sheet>
  );
}
