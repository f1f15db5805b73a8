import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {color, radius, size} from 'theme/tokens';
import {Column, Row} from '../Flex';
import {Caption, Text} from '../Text';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
  /** Adds "optional" to the label. */
  optional?: boolean;
}

/** What every field takes. `form.field(name)` gives all but the labels. */
export interface FieldProps<Value> extends FieldLabels {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
  /** Called on Enter. */
  onSubmit?: () => unknown;
  /** Lets the form move the focus to its first error. */
  focusRef?: (input: {focus(): void} | null) => void;
}

/** The label above a control, and its error or hint below. */
export function Field(props: FieldLabels & {children: ReactNode}) {
  const {t} = useTranslation();
  return (
    <Column gap={1.5}>
      <Row gap={2} align="baseline">
        <Text bold>{props.label}</Text>
        {props.optional && <Caption>{t('common.optional')}</Caption>}
      </Row>
      {props.children}
      <FieldNote error={props.error} hint={props.hint} />
    </Column>
  );
}

export function FieldNote({error, hint}: {error?: string; hint?: string}) {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" color="danger">
        {error}
      </Text>
    );
  }
  return hint ? <Caption>{hint}</Caption> : null;
}

export const FieldBox = styled(Row)<{$invalid?: boolean; $focused?: boolean}>`
  min-height: ${size('target')};
  border-width: 1px;
  border-radius: ${radius('control')};
  border-color: ${({$invalid, $focused}) =>
    color($invalid ? 'danger' : $focused ? 'accent' : 'outline')};
  outline-style: solid;
  outline-width: ${({$focused}) => ($focused ? 1 : 0)}px;
  outline-color: ${({$invalid}) => color($invalid ? 'danger' : 'accent')};
  background-color: ${color('surface')};
`;
