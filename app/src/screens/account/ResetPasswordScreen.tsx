import type {ScreenProps} from 'navigation/routes';
import {CodeForm} from './components/CodeForm';

export default function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>) {
  return <CodeForm purpose="reset" link={route.params} />;
}
