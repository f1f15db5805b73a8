import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import {useFormat} from 'lib/useFormat';
import {useTranslation} from 'react-i18next';
import {useHome} from 'store/session/hooks';

export default function HomeScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Screen title={t('common.menu.Home')} query={useHome()}>
      {(home) => (
        <Card gap={1}>
          <Text color="accent">{format.longDate(home.today.date)}</Text>
          <Text variant="clock">{format.time(home.now)}</Text>
        </Card>
      )}
    </Screen>
  );
}
