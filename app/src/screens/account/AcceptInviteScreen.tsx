import {mdiCellphone} from '@mdi/js';
import {Button} from 'components/Button';
import {phoneInviteLink} from 'lib/links';
import type {ScreenProps} from 'navigation/routes';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {canChooseServer} from 'services/api/server';
import {CodeForm} from './components/CodeForm';

export default function AcceptInviteScreen({
  route,
}: ScreenProps<'AcceptInvite'>) {
  const {t} = useTranslation();
  return (
    <CodeForm
      purpose="invite"
      link={route.params}
      links={(server, code) =>
        !canChooseServer &&
        code !== '' && (
          <Button
            variant="link"
            icon={mdiCellphone}
            label={t('account.invite.inApp')}
            onPress={() => Linking.openURL(phoneInviteLink(server, code))}
          />
        )
      }
    />
  );
}
