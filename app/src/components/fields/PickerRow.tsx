import {mdiChevronRight, mdiClose} from '@mdi/js';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {size, space} from 'theme/tokens';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field, FieldBox, type FieldLabels} from './Field';

interface Props extends FieldLabels {
  /** The current choice, in words. */
  text?: string | null;
  placeholder?: string;
  icon?: string;
  disabled?: boolean;
  /** The sheet that a press opens, or else `onPress`. */
  sheet?: (close: () => void) => ReactNode;
  onPress?: () => unknown;
  /** Offers to empty the field while it has a value. */
  onClear?: () => void;
}

/** A field whose value is chosen somewhere else: in a sheet or a system picker. */
export function PickerRow(props: Props) {
  const {t} = useTranslation();
  const {label, text, icon, disabled, onClear} = props;
  const [open, setOpen] = useState(false);
  const shown = text || (props.placeholder ?? t('common.choose'));
  const clearable = onClear && Boolean(text) && !disabled;
  return (
    <Field {...props}>
      <FieldBox $invalid={Boolean(props.error)}>
        <Opener
          aria-label={`${label}: ${shown}`}
          disabled={disabled}
          onPress={() => (props.onPress ? props.onPress() : setOpen(true))}>
          {icon ? <Icon path={icon} size="small" /> : null}
          <Text
            grow
            variant="large"
            color={text && !disabled ? 'text' : 'muted'}>
            {shown}
          </Text>
          {!clearable && !disabled && <Icon path={mdiChevronRight} />}
        </Opener>
        {clearable && (
          <IconButton
            icon={mdiClose}
            label={t('common.clearField', {label})}
            onPress={onClear}
          />
        )}
      </FieldBox>
      {open && props.sheet?.(() => setOpen(false))}
    </Field>
  );
}

const Opener = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${space(3)};
  min-height: ${size('target')};
  padding: ${space(2)} ${space(3)};
`;
