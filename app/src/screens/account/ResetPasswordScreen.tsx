import type {ScreenProps} from 'navigation/routes';
import {CodeForm} from './components/CodeForm';

export default function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>) {
  const {params} = route;
  return (
    <CodeForm key={JSON.stringify(params)} purpose="reset" link={params} />
  );
}
