import type {ReactNode} from 'react';
import {Button, type ButtonProps} from '../Button';
import {Column, Row} from '../Flex';
import {Notice} from '../Notice';

interface Props extends Omit<ButtonProps, 'onPress' | 'busy'> {
  form: {submit(): unknown; summary(): string | undefined; busy: boolean};
  /** Other buttons, before the main one. */
  children?: ReactNode;
}

/** A form's main button, under the reason why the last attempt failed. */
export function SubmitButton({form, children, ...button}: Props) {
  const problem = form.summary();
  return (
    <Column gap={3}>
      {problem ? <Notice tone="danger" message={problem} /> : null}
      <Row wrap gap={2}>
        {children}
        <Button grow {...button} busy={form.busy} onPress={form.submit} />
      </Row>
    </Column>
  );
}
