import {mdiAccountCircleOutline, mdiLogout} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from 'styled-components/native';
import {Avatar} from 'components/Avatar';
import {Divider} from 'components/Divider';
import {Column, Row} from 'components/Flex';
import {Text} from 'components/Text';
import {useAccount, useMe, useSignOut} from 'store/session/hooks';
import {useWidth} from 'theme/useWidth';
import {inGroups, type MenuProps} from './menu';
import {MenuLine, MenuTile} from './MenuButton';

/** The menu at desk width: a rail of icons, and from `wide` a pane with the profile on top. */
export function SidePane({menu, current, open}: MenuProps) {
  const {t} = useTranslation();
  const {wide} = useWidth();
  const width = useTheme().size[wide ? 'pane' : 'rail'];
  const {top, bottom} = useSafeAreaInsets();
  const me = useMe();
  const organisationName = useAccount()?.organisationName;
  const signOut = useSignOut();
  const Entry = wide ? MenuLine : MenuTile;
  const Foot = wide ? Row : Column;
  return (
    <Column
      ground="surface"
      line="Right"
      role="navigation"
      aria-label={t('common.menu.label')}
      style={{width, paddingTop: top, paddingBottom: bottom}}>
      <Row gap={3} paddingX={3} paddingY={2} justify="center">
        <Avatar name={me.name} />
        {wide && (
          <Column grow>
            <Text bold numberOfLines={1}>
              {me.name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {organisationName}
            </Text>
          </Column>
        )}
      </Row>
      <Divider />
      <ScrollView contentContainerStyle={{flexGrow: 1}}>
        {inGroups(menu.items).map((group) => (
          <Column key={group.name} paddingX={wide ? 2 : 0} paddingY={1}>
            {wide && (
              <Column paddingX={3} paddingY={1}>
                <Text bold variant="caption" color="muted">
                  {t(`common.menu.group.${group.name}`)}
                </Text>
              </Column>
            )}
            {group.items.map((item) => (
              <Entry
                key={item.name}
                item={item}
                current={item.name === current}
                onPress={() => open(item.name)}
              />
            ))}
          </Column>
        ))}
        <Column grow />
        <Divider />
        <Foot wrap={wide} paddingX={wide ? 2 : 0} justify="space-between">
          <Entry
            item={{
              label: t('common.menu.Profile'),
              icon: mdiAccountCircleOutline,
            }}
            current={current === 'Profile'}
            onPress={() => open('Profile')}
          />
          <Entry
            item={{label: t('common.menu.signOut'), icon: mdiLogout}}
            onPress={signOut}
          />
        </Foot>
      </ScrollView>
    </Column>
  );
}
