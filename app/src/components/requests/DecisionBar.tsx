import {decision, type Decision} from '@hrms/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {holding, savedIf, sendChecked} from 'lib/forms/outcome';
import {useForm} from 'lib/forms/useForm';
import {useAction} from 'lib/useAction';
import {useMe} from 'store/session/hooks';
import {Button} from '../Button';
import {TextField} from '../fields/TextField';
import {Row} from '../Flex';
import {FormSheet} from '../sheets/FormSheet';
import {useSnackbar} from '../Snackbar';

interface Props {
  /** Whose item it is. */
  name: string;
  decide: (body: Decision) => Promise<unknown>;
  /** How the item stands on the server. */
  read: () => Promise<
    Partial<Record<keyof Decision | 'decidedBy', string | null>>
  >;
  onDecided?: () => void;
}

/** Approve, or reject with a comment: the footer of a day, a correction and a leave request. */
export function DecisionBar({name, decide, read, onDecided}: Props) {
  const {t} = useTranslation();
  const tell = useSnackbar();
  const me = useMe();
  const [rejecting, setRejecting] = useState(false);
  // The item counts as pending until it has been read again.
  const [done, setDone] = useState(false);

  const findOwn = (body: Decision) =>
    savedIf(read(), holding({...body, decidedBy: me.id}));

  function finish(status: Decision['status']) {
    setRejecting(false);
    setDone(true);
    tell(t(`approvals.told.${status}`, {name}));
    onDecided?.();
  }

  const approval = useAction(async () => {
    await sendChecked(
      () => decide({status: 'approved'}),
      () => findOwn({status: 'approved'}),
    );
    finish('approved');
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
      {rejecting && (
        <RejectSheet
          name={name}
          decide={decide}
          findSaved={findOwn}
          onSaved={() => finish('rejected')}
          onClose={() => setRejecting(false)}
        />
      )}
    </Row>
  );
}

interface RejectProps extends Pick<Props, 'name' | 'decide'> {
  findSaved: (body: Decision) => Promise<unknown>;
  onSaved: () => void;
  onClose: () => void;
}

function RejectSheet({name, decide, findSaved, onSaved, onClose}: RejectProps) {
  const {t} = useTranslation();
  const form = useForm({
    schema: decision,
    defaults: {comment: ''},
    toInput: ({comment}) => ({status: 'rejected', comment: comment || null}),
    saving: {
      kind: 'once',
      send: ({body}) => decide(body),
      findSaved: ({body}) => findSaved(body),
    },
    onSaved,
  });
  return (
    <FormSheet
      title={t('approvals.rejectTitle')}
      form={form}
      submitLabel={t('approvals.confirmReject')}
      variant="danger"
      onClose={onClose}>
      <TextField
        multiline
        autoFocus
        {...form.field('comment')}
        label={t('approvals.comment')}
        hint={t('approvals.commentHint', {name})}
      />
    </FormSheet>
  );
}
