import {LeaveDetail} from 'components/requests/LeaveDetail';
import type {ScreenProps} from 'navigation/routes';

export default function LeaveRequestScreen({
  route,
}: ScreenProps<'LeaveRequest'>) {
  return <LeaveDetail id={route.params.id} />;
}
