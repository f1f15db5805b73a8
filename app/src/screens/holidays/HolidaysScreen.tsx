import {yearOf, type Holiday} from '@hrms/core';
import {mdiCalendarStarOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from 'components/ListRow';
import {StatusChip} from 'components/StatusChip';
import {YearStepper} from 'components/Stepper';
import {ListScreen} from 'layouts/ListScreen';
import {useFormat} from 'lib/useFormat';
import {useHolidays} from 'store/holidays';
import {useMayCall} from 'store/session/hooks';
import {HolidaySheet} from './components/HolidaySheet';

export default function HolidaysScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const mayEdit = useMayCall('addHoliday');
  const [year, setYear] = useState(yearOf(format.today()));
  const [editing, setEditing] = useState<{holiday?: Holiday}>();
  const holidays = useHolidays({query: {year}});
  return (
    <>
      <ListScreen
        title={t('common.menu.Holidays')}
        top={<YearStepper value={year} onChange={setYear} />}
        list={holidays}
        empty={{
          icon: mdiCalendarStarOutline,
          title: t('holidays.none', {year}),
          message: t(
            mayEdit ? 'holidays.noneForAdmin' : 'holidays.noneForOthers',
          ),
        }}
        floating={
          mayEdit && {label: t('holidays.add'), onPress: () => setEditing({})}
        }
        renderItem={(holiday) => (
          <ListRow
            title={holiday.name}
            date={format.day(holiday.date)}
            trailing={
              <StatusChip
                label={t(
                  holiday.optional ? 'holidays.optional' : 'holidays.mandatory',
                )}
                tone={holiday.optional ? 'neutral' : 'info'}
              />
            }
            chevron={mayEdit}
            onPress={mayEdit ? () => setEditing({holiday}) : undefined}
          />
        )}
      />
      {editing && (
        <HolidaySheet
          holiday={
            holidays.items.find(({id}) => id === editing.holiday?.id) ??
            editing.holiday
          }
          onSaved={({date}) => setYear(yearOf(date))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
