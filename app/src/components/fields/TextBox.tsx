import {useState, type ComponentProps, type ReactNode} from 'react';
import {TextInput} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {color, size, space} from 'theme/tokens';
import {Column} from '../Flex';
import {Icon} from '../Icon';
import {FieldBox} from './Field';

export type TextBoxProps = ComponentProps<typeof TextInput> & {
  icon?: string;
  /** An icon button or a unit at the end of the box. */
  trailing?: ReactNode;
  invalid?: boolean;
};

/** The outlined input inside text and search fields. */
export function TextBox({icon, trailing, invalid, ...input}: TextBoxProps) {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <FieldBox $invalid={invalid} $focused={focused}>
      {icon ? (
        <Leading>
          <Icon path={icon} size="small" />
        </Leading>
      ) : null}
      <Input
        placeholderTextColor={theme.color.muted}
        {...{'aria-invalid': invalid}}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
      />
      {trailing}
    </FieldBox>
  );
}

const Leading = styled(Column)`
  margin-left: ${space(3)};
`;

const Input = styled(TextInput)`
  flex: 1;
  min-width: 0;
  min-height: ${({multiline}) => size(multiline ? 'tile' : 'target')};
  padding: ${space(3)};
  font-size: ${({theme}) => theme.type.large.size}px;
  color: ${({readOnly}) => color(readOnly ? 'muted' : 'text')};
`;
