import {mdiClose, mdiMagnify} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../IconButton';
import {TextBox} from './TextBox';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({label, value, onChange, autoFocus}: Props) {
  const {t} = useTranslation();
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={mdiMagnify}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      autoFocus={autoFocus}
      maxLength={100}
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton
            icon={mdiClose}
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
