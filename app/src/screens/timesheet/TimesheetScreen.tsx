import {SHEET_MIMES} from '@hrms/core';
import {mdiDownload} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from 'components/ActionButton';
import {Card} from 'components/Card';
import {RadioGroup} from 'components/fields/Choice';
import {Notice} from 'components/Notice';
import {MonthStepper} from 'components/Stepper';
import {Screen} from 'layouts/Screen';
import {useFormat} from 'lib/useFormat';
import {download} from 'services/api/client';
import {useUnresolved} from 'store/attendance';
import {Unresolved} from './components/Unresolved';

const kinds = [
  {name: 'xlsx', format: 'xlsx', detail: false},
  {name: 'csv', format: 'csv', detail: false},
  {name: 'detail', format: 'csv', detail: true},
] as const;

export default function TimesheetScreen() {
  const {t} = useTranslation();
  const thisMonth = useFormat().today().slice(0, 7);
  const [chosenMonth, setMonth] = useState<string>();
  const month = chosenMonth ?? thisMonth;
  const [kind, setKind] = useState<(typeof kinds)[number]>(kinds[0]);
  const query = useUnresolved({query: {month}});
  const {format, detail} = kind;
  const exportFile = () =>
    download(
      'exportTimesheet',
      {query: {month, format, detail}},
      {
        fileName: `${t(detail ? 'timesheet.detailFile' : 'timesheet.file')}-${month}.${format}`,
        mime: SHEET_MIMES[format],
      },
    );

  return (
    <Screen
      title={t('common.menu.Timesheet')}
      top={<MonthStepper value={month} max={thisMonth} onChange={setMonth} />}
      query={query}
      footer={
        query.data && (
          <ActionButton
            icon={mdiDownload}
            label={t('timesheet.export')}
            work={exportFile}
          />
        )
      }>
      {(counts) => (
        <>
          {month === thisMonth && <Notice message={t('timesheet.running')} />}
          <Unresolved counts={counts} />
          <Card>
            <RadioGroup
              label={t('timesheet.format')}
              value={kind}
              onChange={setKind}
              options={kinds.map((value) => ({
                value,
                label: t(`timesheet.kind.${value.name}`),
                hint: t(
                  value.detail ? 'timesheet.perDay' : 'timesheet.perPerson',
                ),
              }))}
            />
          </Card>
        </>
      )}
    </Screen>
  );
}
