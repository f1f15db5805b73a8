import type {Correction, Decision, LeaveRequest} from '@hrms/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from 'layouts/Screen';
import {sendChecked} from 'lib/forms/outcome';
import {useAction} from 'lib/useAction';
import type {Query} from 'store/api/query';
import {useMe} from 'store/session/hooks';
import {Button} from '../Button';
import {useConfirm} from '../sheets/ConfirmSheet';
import {useSnackbar} from '../Snackbar';
import {DecisionBar} from './DecisionBar';

/** What the detail of a day or a request takes, on its own or beside a list. */
export interface DetailProps {
  id: string;
  onDecided?: () => void;
}

interface Props<Request> {
  /** For one's own request. Someone else's is headed by their name. */
  title: string;
  query: Query<Request>;
  read: () => Promise<Request>;
  decide: (body: Decision) => Promise<unknown>;
  cancel: () => Promise<unknown>;
  onDecided?: () => void;
  children: (request: Request) => ReactNode;
}

/** A request, which its owner can cancel and anyone else who sees it can decide. */
export function RequestDetail<Request extends Correction | LeaveRequest>({
  title,
  query,
  read,
  decide,
  cancel,
  onDecided,
  children,
}: Props<Request>) {
  const me = useMe();
  const other = query.data?.employeeId === me.id ? undefined : query.data;
  const pending = query.data?.status === 'pending';
  async function findCancelled() {
    const request = await read();
    return request.status === 'cancelled' ? request : undefined;
  }
  const cancelButton = (
    <CancelButton cancel={() => sendChecked(cancel, findCancelled)} />
  );
  const footer = other ? (
    <DecisionBar
      name={other.employee.name}
      read={read}
      decide={decide}
      onDecided={onDecided}
    />
  ) : (
    cancelButton
  );
  return (
    <Screen
      title={other?.employee.name ?? title}
      query={query}
      footer={pending && footer}>
      {(request) => (
        <>
          {children(request)}
          {pending && other?.requestedBy === me.id && cancelButton}
        </>
      )}
    </Screen>
  );
}

function CancelButton({cancel}: {cancel: () => Promise<unknown>}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const tell = useSnackbar();
  const {run, busy} = useAction(async () => {
    const sure = await confirm({
      title: t('approvals.cancel.question'),
      confirmLabel: t('approvals.cancel.yes'),
      cancelLabel: t('approvals.cancel.no'),
      danger: true,
    });
    if (!sure) return;
    await cancel();
    tell(t('approvals.cancel.done'));
  });
  return (
    <Button
      variant="dangerOutline"
      label={t('approvals.cancel.action')}
      busy={busy}
      onPress={run}
    />
  );
}
