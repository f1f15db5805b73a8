import {mdiEyeOffOutline, mdiEyeOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../IconButton';
import {Field, type FieldProps} from './Field';
import {TextBox, type TextBoxProps} from './TextBox';

/** The keypad and typing aids that each kind of text needs. */
const kinds = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  phone: {inputMode: 'tel'},
  url: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
  code: {autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off'},
} satisfies Record<string, TextBoxProps>;

export type TextFieldProps = FieldProps<string> &
  Omit<TextBoxProps, 'value' | 'onChange'> & {kind?: keyof typeof kinds};

export function TextField({
  label,
  hint,
  error,
  optional,
  value,
  onChange,
  disabled,
  onSubmit,
  focusRef,
  kind = 'text',
  ...input
}: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error} optional={optional}>
      <TextBox
        {...kinds[kind]}
        {...(input.multiline
          ? {textAlignVertical: 'top'}
          : {enterKeyHint: 'done', onSubmitEditing: () => onSubmit?.()})}
        {...input}
        ref={focusRef}
        aria-label={label}
        invalid={Boolean(error)}
        readOnly={disabled}
        value={value ?? ''}
        onChangeText={onChange}
      />
    </Field>
  );
}

/** `choosing` asks the password manager for a new password, not the stored one. */
export function PasswordField({
  choosing,
  ...field
}: FieldProps<string> & {choosing?: boolean}) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      hint={choosing ? t('common.passwordHint') : undefined}
      {...field}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={choosing ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={shown ? mdiEyeOffOutline : mdiEyeOutline}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
