import type {PendingDay} from '@hrms/core';
import {mdiCheckAll} from '@mdi/js';
import {chunk} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Divider} from 'components/Divider';
import {Column} from 'components/Flex';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/sheets/Sheet';
import {useSnackbar} from 'components/Snackbar';
import {dotted} from 'lib/dotted';
import {sendRepeatable} from 'lib/forms/outcome';
import {useAction} from 'lib/useAction';
import {useFormat} from 'lib/useFormat';
import {useApproveDays} from 'store/attendance';

/** Well under the route's limit, so that each call ends within the timeout. */
const DAYS_A_CALL = 200;

interface Report {
  approved: number;
  skipped: {day: PendingDay; message: string}[];
}

/** Approves the ticked days, and says which were skipped and why (P12). */
export function BulkApproval({
  days,
  onDone,
}: {
  days: PendingDay[];
  onDone: () => void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const tell = useSnackbar();
  const approveDays = useApproveDays();
  const [report, setReport] = useState<Report>();

  const approval = useAction(async () => {
    const skipped: Report['skipped'] = [];
    for (const part of chunk(days, DAYS_A_CALL)) {
      const reply = await sendRepeatable(() =>
        approveDays({body: {ids: part.map(({id}) => id)}}),
      );
      for (const {id, message, approvedByCaller} of reply.skipped) {
        const day = part.find((each) => each.id === id);
        if (day && !approvedByCaller) skipped.push({day, message});
      }
    }
    const approved = days.length - skipped.length;
    onDone();
    if (skipped.length > 0) setReport({approved, skipped});
    else tell(t('approvals.daysApproved', {count: approved}));
  });

  const close = () => setReport(undefined);
  return (
    <>
      {days.length > 0 && (
        <>
          <Divider />
          <Column ground="surface" paddingX={4} paddingY={3}>
            <Button
              icon={mdiCheckAll}
              label={t('approvals.approveDays', {count: days.length})}
              busy={approval.busy}
              onPress={approval.run}
            />
          </Column>
        </>
      )}
      {report && (
        <Sheet
          flush
          title={[
            t('approvals.daysApproved', {count: report.approved}),
            t('approvals.skipped', {count: report.skipped.length}),
          ].join(', ')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}>
          {report.skipped.map(({day, message}) => (
            <ListRow
              key={day.id}
              title={dotted(day.employee.name, format.day(day.date))}
              subtitle={message}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
