import {mdiDotsHorizontal} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {Column, Row} from 'components/Flex';
import type {MenuItem, MenuProps} from './menu';
import {MenuTile} from './MenuButton';

export function BottomBar({menu, current, open}: MenuProps) {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const more: MenuItem = {
    name: 'More',
    label: t('common.menu.More'),
    icon: mdiDotsHorizontal,
    count: menu.more.reduce((sum, {count = 0}) => sum + count, 0),
  };
  const active = menu.bar.find(({name}) => name === current) ?? more;
  return (
    <Row
      ground="surface"
      line="Top"
      role="navigation"
      aria-label={t('common.menu.label')}
      style={{paddingBottom: bottom}}>
      {[...menu.bar, more].map((item) => (
        <Slot key={item.name}>
          <MenuTile
            item={item}
            current={item === active}
            onPress={() => open(item.name)}
          />
        </Slot>
      ))}
    </Row>
  );
}

// A long label borrows width from the short ones.
const Slot = styled(Column)`
  flex-grow: 1;
  flex-shrink: 1;
`;
