import type {ScreenProps} from 'navigation/routes';
import {EmployeeRecord} from './components/record/EmployeeRecord';

export default function EmployeeScreen({
  route,
  navigation,
}: ScreenProps<'Employee'>) {
  return (
    <EmployeeRecord
      key={route.params.id}
      id={route.params.id}
      onOpen={(id) => navigation.push('Employee', {id})}
      onDeleted={() => navigation.goBack()}
    />
  );
}
