import type {Correction, Decision, LeaveRequest} from '@hrms/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from 'layouts/Screen';
import {dotted} from 'lib/dotted';
import {savedIf, sendChecked} from 'lib/forms/outcome';
import {useFormat} from 'lib/useFormat';
import type {Query} from 'store/api/query';
import {useMe} from 'store/session/hooks';
import {ActionButton} from '../ActionButton';
import {Card} from '../Card';
import {Row} from '../Flex';
import {Text} from '../Text';
import {ValueRow} from '../ValueRow';
import {DecisionBar} from './DecisionBar';
import {RequestChip} from './RequestChip';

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
  /** What is asked for, as the card's heading and its first rows. */
  heading: (request: Request) => string;
  rows: (request: Request) => ReactNode;
  /** Under the card. */
  children: (request: Request) => ReactNode;
}

/** A request, with the actions that the server offers its viewer. */
export function RequestDetail<Request extends Correction | LeaveRequest>(
  props: Props<Request>,
) {
  const {t} = useTranslation();
  const {title, query, read, decide, cancel, onDecided} = props;
  const me = useMe();
  const other = query.data?.employeeId === me.id ? undefined : query.data;
  const actions = query.data?.actions ?? [];
  const findCancelled = () =>
    savedIf(read(), ({status}) => status === 'cancelled');
  const cancelButton = actions.includes('cancel') && (
    <ActionButton
      variant="dangerOutline"
      label={t('approvals.cancel.action')}
      ask={{
        title: t('approvals.cancel.question'),
        confirmLabel: t('approvals.cancel.yes'),
        cancelLabel: t('approvals.cancel.no'),
        danger: true,
      }}
      work={() => sendChecked(cancel, findCancelled)}
      done={t('approvals.cancel.done')}
    />
  );
  const decision = other && actions.includes('decide') && (
    <DecisionBar
      name={other.employee.name}
      read={read}
      decide={decide}
      onDecided={onDecided}
    />
  );
  return (
    <Screen
      title={other?.employee.name ?? title}
      query={query}
      footer={decision || cancelButton}>
      {(request) => (
        <>
          <Card flush>
            <Row wrap gap={2} paddingX={4} paddingY={3} justify="space-between">
              <Text variant="heading">{props.heading(request)}</Text>
              <RequestChip status={request.status} />
            </Row>
            {props.rows(request)}
            <CommonRows request={request} />
          </Card>
          {props.children(request)}
          {decision && cancelButton}
        </>
      )}
    </Screen>
  );
}

/** The rows that every request has: why, who asked, and who decided. */
function CommonRows({request}: {request: Correction | LeaveRequest}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {reason, status, decidedByName, decidedAt, comment} = request;
  return (
    <>
      {reason ? (
        <ValueRow label={t('approvals.reason')} value={reason} />
      ) : null}
      <ValueRow
        label={t('approvals.askedBy')}
        value={dotted(
          request.requestedByName,
          format.dateTime(request.createdAt),
        )}
      />
      {status !== 'pending' && decidedByName && decidedAt ? (
        <ValueRow
          label={t(`approvals.closedBy.${status}`)}
          value={dotted(decidedByName, format.dateTime(decidedAt))}
        />
      ) : null}
      {comment ? (
        <ValueRow label={t('approvals.comment')} value={comment} />
      ) : null}
    </>
  );
}
