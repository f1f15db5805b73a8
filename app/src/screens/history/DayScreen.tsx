import type {ScreenProps} from 'navigation/routes';
import {DayDetail} from './components/DayDetail';

export default function DayScreen({route}: ScreenProps<'Day'>) {
  const {employeeId, date} = route.params;
  return <DayDetail key={date} employeeId={employeeId} date={date} />;
}
