import {fields} from '@hrms/core';
import {mdiCalendarMonthOutline, mdiClockEditOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {DayDetail} from 'components/attendance/DayDetail';
import {IconButton} from 'components/IconButton';
import {MonthStepper} from 'components/Stepper';
import {Screen} from 'layouts/Screen';
import {SplitView} from 'layouts/SplitView';
import {useFormat} from 'lib/useFormat';
import type {ScreenProps} from 'navigation/routes';
import {useDays} from 'store/attendance';
import {useWidth} from 'theme/useWidth';
import {MonthCalendar} from './components/MonthCalendar';
import {MonthTotals} from './components/MonthTotals';
import {WeekChart} from './components/WeekChart';

export default function HistoryScreen({
  route,
  navigation,
}: ScreenProps<'History'>) {
  const {t} = useTranslation();
  const {desk} = useWidth();
  const today = useFormat().today();
  const {employeeId, ...params} = route.params ?? {};
  const month = fields.month.safeParse(params.month).data ?? today.slice(0, 7);
  const query = useDays({query: {month, employeeId}});
  const chosen = [params.selected, today].find((date) =>
    date?.startsWith(month),
  );
  const selected = desk ? chosen : undefined;
  const open = (date: string) =>
    desk
      ? navigation.setParams({selected: date})
      : navigation.navigate('Day', {date, employeeId});

  return (
    <SplitView
      list={
        <Screen
          title={t('common.menu.History')}
          subtitle={employeeId && query.data?.employee.name}
          actions={
            <IconButton
              icon={mdiClockEditOutline}
              label={t('common.menu.Corrections')}
              onPress={() => navigation.navigate('Corrections', {employeeId})}
            />
          }
          top={
            <MonthStepper
              value={month}
              onChange={(next) =>
                navigation.setParams({month: next, selected: undefined})
              }
            />
          }
          query={query}>
          {({items, totals}) => (
            <>
              <MonthCalendar
                month={month}
                days={items}
                today={today}
                selected={selected}
                open={open}
              />
              <MonthTotals totals={totals} />
              <WeekChart
                key={chosen ?? month}
                employeeId={employeeId}
                month={month}
                days={items}
                start={
                  items.find(({date}) => date === chosen)?.date ?? `${month}-01`
                }
              />
            </>
          )}
        </Screen>
      }
      detail={
        selected && (
          <DayDetail
            inHistory
            key={selected}
            employeeId={employeeId}
            date={selected}
          />
        )
      }
      placeholder={{
        icon: mdiCalendarMonthOutline,
        title: t('attendance.history.pick'),
        message: t('attendance.history.pickHint'),
      }}
    />
  );
}
