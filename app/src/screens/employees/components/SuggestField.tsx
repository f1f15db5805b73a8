import {foldText} from '@hrms/core';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {TextField, type TextFieldProps} from 'components/fields/TextField';
import {Column, Row} from 'components/Flex';
import {StatusChip} from 'components/StatusChip';
import {Touchable} from 'components/Touchable';
import {radius, size} from 'theme/tokens';

const SHOWN = 4;

/** Free text that offers the values in use, so that one thing keeps one spelling (E3). */
export function SuggestField({
  inUse = [],
  ...field
}: TextFieldProps & {inUse?: string[]}) {
  const {t} = useTranslation();
  const input = useRef<{focus(): void}>(null);
  // They stay after the field loses the focus, which a press on one of them causes.
  const [visited, setVisited] = useState(false);
  const typed = field.value ?? '';
  const open = visited && !inUse.includes(typed);
  const offers = open
    ? inUse.filter((value) => foldText(value).includes(foldText(typed)))
    : [];
  return (
    <Column>
      <TextField
        {...field}
        autoComplete="off"
        onFocus={() => setVisited(true)}
        focusRef={(element) => {
          input.current = element;
          field.focusRef?.(element);
        }}
      />
      <Row wrap>
        {offers.slice(0, SHOWN).map((value) => (
          <Offer
            key={value}
            aria-label={t('employees.form.suggestion', {value})}
            onPress={() => {
              field.onChange(value);
              input.current?.focus();
            }}>
            <StatusChip tone="accent" label={value} />
          </Offer>
        ))}
      </Row>
    </Column>
  );
}

const Offer = styled(Touchable)`
  max-width: 100%;
  min-height: ${size('target')};
  justify-content: center;
  padding: 0 ${({theme}) => theme.space(1)}px;
  border-radius: ${radius('round')};
`;
