import type {ScreenProps} from 'navigation/routes';
import {LeaveDetail} from './components/LeaveDetail';

export default function LeaveRequestScreen({
  route,
}: ScreenProps<'LeaveRequest'>) {
  return <LeaveDetail id={route.params.id} />;
}
