import type {Question} from 'lib/forms/question';
import type {ReactNode} from 'react';
import {Button, type ButtonProps} from '../Button';
import {Column, Row} from '../Flex';
import {Notice} from '../Notice';
import {ConflictSheet} from '../sheets/ConflictSheet';

interface Props extends Omit<ButtonProps, 'onPress' | 'busy'> {
  form: {
    submit(): unknown;
    summary(): string | undefined;
    busy: boolean;
    question?: Question;
  };
  /** Other buttons, before the main one. */
  children?: ReactNode;
}

/** A form's main button, under the reason why the last attempt failed. It also asks about a conflict. */
export function SubmitButton({form, children, ...button}: Props) {
  const problem = form.summary();
  return (
    <Column gap={3}>
      {problem ? <Notice tone="danger" message={problem} /> : null}
      <Row wrap gap={2}>
        {children}
        <Button grow {...button} busy={form.busy} onPress={form.submit} />
      </Row>
      {form.question && (
        <ConflictSheet question={form.question} onSave={form.submit} />
      )}
    </Column>
  );
}
