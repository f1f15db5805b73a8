import {addDays, type Correction} from '@hrms/core';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Row} from 'components/Flex';
import {Section} from 'components/Section';
import {useConfirm} from 'components/sheets/ConfirmSheet';
import {useSnackbar} from 'components/Snackbar';
import {Text} from 'components/Text';
import {ValueRow} from 'components/ValueRow';
import {Screen} from 'layouts/Screen';
import {useAction} from 'lib/useAction';
import {useFormat} from 'lib/useFormat';
import {useTranslation} from 'react-i18next';
import {DecisionBar} from 'screens/approvals/components/DecisionBar';
import type {DetailProps} from 'screens/approvals/components/Queue';
import {RequestChip} from 'screens/approvals/components/RequestChip';
import {RequestFacts} from 'screens/approvals/components/RequestFacts';
import {
  useCancelCorrection,
  useCorrection,
  useDecideCorrection,
} from 'store/corrections';
import {useMe} from 'store/session/hooks';
import {DayChange} from './DayChange';

/** A correction request, which its owner can cancel and anyone else who sees it can decide. */
export function CorrectionDetail({id, onDecided}: DetailProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const me = useMe();
  const decide = useDecideCorrection();
  const query = useCorrection({params: {id}});
  const other = query.data?.employeeId === me.id ? undefined : query.data;
  const pending = query.data?.status === 'pending';
  const footer = other ? (
    <DecisionBar
      name={other.employee.name}
      decide={(body) => decide({params: {id}, body})}
      onDecided={onDecided}
    />
  ) : (
    <CancelButton id={id} />
  );

  return (
    <Screen
      title={other?.employee.name ?? t('corrections.one')}
      query={query}
      footer={pending && footer}>
      {(request) => (
        <>
          <Card flush>
            <Summary request={request} />
            <RequestFacts request={request} />
          </Card>
          <Section
            title={t('corrections.effect', {day: format.day(request.date)})}>
            <DayChange before={request.before} after={request.after} />
          </Section>
          {pending && other?.requestedBy === me.id && <CancelButton id={id} />}
        </>
      )}
    </Screen>
  );
}

function Summary({request}: {request: Correction}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {type, time, date, nextDay} = request;
  return (
    <>
      <Row wrap gap={2} paddingX={4} paddingY={3} justify="space-between">
        <Text variant="heading">
          {t(`corrections.punchAt.${type}`, {time})}
        </Text>
        <RequestChip status={request.status} />
      </Row>
      <ValueRow
        label={t('corrections.when')}
        value={`${format.longDate(nextDay ? addDays(date, 1) : date)}, ${time}`}
      />
    </>
  );
}

function CancelButton({id}: {id: string}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const tell = useSnackbar();
  const cancel = useCancelCorrection();
  const {run, busy} = useAction(async () => {
    const sure = await confirm({
      title: t('corrections.cancel.question'),
      confirmLabel: t('corrections.cancel.yes'),
      cancelLabel: t('corrections.cancel.no'),
      danger: true,
    });
    if (!sure) return;
    await cancel({params: {id}});
    tell(t('corrections.cancel.done'));
  });
  return (
    <Button
      variant="dangerOutline"
      label={t('corrections.cancel.action')}
      busy={busy}
      onPress={run}
    />
  );
}
