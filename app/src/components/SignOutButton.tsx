import {mdiLogout} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useSignOut} from 'store/session/hooks';
import {Button} from './Button';

export function SignOutButton() {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return (
    <Button
      variant="secondary"
      icon={mdiLogout}
      label={t('common.menu.signOut')}
      onPress={signOut}
    />
  );
}
