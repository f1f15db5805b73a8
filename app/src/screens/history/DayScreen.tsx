import {DayDetail} from 'components/attendance/DayDetail';
import type {ScreenProps} from 'navigation/routes';

export default function DayScreen({route}: ScreenProps<'Day'>) {
  const {employeeId, date} = route.params;
  return <DayDetail key={date} employeeId={employeeId} date={date} />;
}
