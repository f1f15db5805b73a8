import {decision, type Decision} from '@hrms/core';
import {Button} from 'components/Button';
import {SubmitButton} from 'components/fields/SubmitButton';
import {TextField} from 'components/fields/TextField';
import {Row} from 'components/Flex';
import {Sheet} from 'components/sheets/Sheet';
import {useSnackbar} from 'components/Snackbar';
import {useForm} from 'lib/forms/useForm';
import {useAction} from 'lib/useAction';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

interface Props {
  /** Whose item it is. */
  name: string;
  decide: (body: Decision) => Promise<unknown>;
  onDecided?: () => void;
}

/** Approve, or reject with a comment: the footer of a day, a correction and a leave request. */
export function DecisionBar({name, decide, onDecided}: Props) {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const [rejecting, setRejecting] = useState(false);
  // The item counts as pending until it has been read again.
  const [done, setDone] = useState(false);

  async function send(body: Decision) {
    await decide(body);
    setRejecting(false);
    setDone(true);
    tell(t(`approvals.told.${body.status}`, {name}));
    onDecided?.();
  }

  const approval = useAction(() => send({status: 'approved'}));
  // Held here, so that closing the sheet by accident loses no comment.
  const rejection = useForm({
    schema: decision,
    defaults: {comment: ''},
    toInput: ({comment}) => ({status: 'rejected', comment: comment || null}),
    guard: false,
    submit: send,
  });

  return (
    <Row wrap gap={2}>
      <Button
        grow
        variant="dangerOutline"
        label={t('approvals.reject')}
        disabled={done || approval.busy}
        onPress={() => setRejecting(true)}
      />
      <Button
        grow
        label={t('approvals.approve')}
        disabled={done}
        busy={approval.busy}
        onPress={approval.run}
      />
      <Sheet
        visible={rejecting}
        title={t('approvals.rejectTitle')}
        onClose={() => setRejecting(false)}
        footer={
          <SubmitButton
            form={rejection}
            variant="danger"
            label={t('approvals.confirmReject')}
          />
        }>
        <TextField
          multiline
          autoFocus
          {...rejection.field('comment')}
          label={t('approvals.comment')}
          hint={t('approvals.commentHint', {name})}
        />
      </Sheet>
    </Row>
  );
}
