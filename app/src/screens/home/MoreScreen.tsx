import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {CountBadge} from 'components/CountBadge';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {CardSection} from 'components/Section';
import {SignOutButton} from 'components/SignOutButton';
import {Screen} from 'layouts/Screen';
import {inGroups, MenuContext} from 'navigation/menu';
import type {ScreenProps} from 'navigation/routes';
import {useAccount, useMe} from 'store/session/hooks';

/** On a phone, the part of the menu that the bottom bar has no room for. */
export default function MoreScreen({navigation}: ScreenProps<'More'>) {
  const {t} = useTranslation();
  const me = useMe();
  const organisationName = useAccount()?.organisationName;
  const {more} = useContext(MenuContext);
  return (
    <Screen title={t('common.menu.More')}>
      <Card flush>
        <ListRow
          chevron
          title={me.name}
          subtitle={organisationName}
          date={t('common.menu.Profile')}
          leading={<Avatar large name={me.name} />}
          onPress={() => navigation.navigate('Profile')}
        />
      </Card>
      {inGroups(more).map((group) => (
        <CardSection
          flush
          key={group.name}
          title={t(`common.menu.group.${group.name}`)}>
          {group.items.map(({name, label, icon, count}) => (
            <ListRow
              chevron
              key={name}
              title={label}
              leading={<Icon path={icon} color="accent" />}
              trailing={<CountBadge count={count} />}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </CardSection>
      ))}
      <SignOutButton />
    </Screen>
  );
}
