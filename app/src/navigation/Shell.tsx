import type {NavigationState, Route} from '@react-navigation/native';
import {Column, Row} from 'components/Flex';
import {IsMenuScreen} from 'layouts/Header';
import {useKeyboardOpen} from 'lib/useKeyboardOpen';
import {useEffect, useRef, type ReactNode} from 'react';
import {KeyboardAvoidingView, StatusBar} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useAppDispatch} from 'store/hooks';
import {screenRevisited} from 'store/refresh/slice';
import {useAccount} from 'store/session/hooks';
import styled, {useTheme} from 'styled-components/native';
import {color} from 'theme/tokens';
import {useWidth} from 'theme/useWidth';
import {BottomBar} from './BottomBar';
import {MenuContext, useMenu, type Destination} from './menu';
import {screensFor} from './registry';
import {SidePane} from './SidePane';
import {usePreload} from './usePreload';

interface Props {
  state: NavigationState;
  navigate: (name: Destination) => void;
  children: ReactNode;
}

/** The same screens show other people's records, and are then no part of the menu. */
const isOwn = ({params}: Pick<Route<string>, 'params'>) =>
  !(params && 'employeeId' in params && params.employeeId);

/** A new screen reads for itself; one that comes back into view asks for a refresh. */
function useRefreshOnReturn({routes}: NavigationState) {
  const dispatch = useAppDispatch();
  const covered = useRef<string[]>([]);
  useEffect(() => {
    const keys = routes.map(({key}) => key);
    if (covered.current.includes(keys.pop() ?? '')) dispatch(screenRevisited());
    covered.current = keys;
  }, [dispatch, routes]);
}

/** The menu around the stack: a side pane at desk width, and a bottom bar on a phone. */
export function Shell({state, navigate, children}: Props) {
  const theme = useTheme();
  const {desk} = useWidth();
  const insets = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const role = useAccount()?.me.role;
  const menu = useMenu(role, screensFor(role));
  useRefreshOnReturn(state);

  const among = (items: {name: string}[], extra: Destination) => {
    const names = [...items.map(({name}) => name), extra];
    return (route: {name: string; params?: object}) =>
      names.includes(route.name) && isOwn(route);
  };
  const inPane = among(menu.items, 'Profile');
  const inBar = among(menu.bar, 'More');
  const top = state.routes[state.index];
  usePreload(menu.starting ? undefined : role, top?.name);
  const withMenu =
    role && !['AcceptInvite', 'ResetPassword'].includes(top?.name ?? '');
  const showBar = withMenu && !desk && !keyboardOpen && top && inBar(top);
  const current = [...state.routes].reverse().find(desk ? inPane : inBar)?.name;
  const bottom = showBar || keyboardOpen ? 0 : insets.bottom;

  return (
    <Frame behavior="padding" $left={insets.left} $right={insets.right}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Row grow align="stretch">
        {withMenu && desk && (
          <SidePane menu={menu} current={current} open={navigate} />
        )}
        <Column grow role="main">
          <SafeAreaInsetsContext value={{...insets, bottom, left: 0, right: 0}}>
            <MenuContext value={menu}>
              <IsMenuScreen value={desk ? inPane : inBar}>
                {children}
              </IsMenuScreen>
            </MenuContext>
          </SafeAreaInsetsContext>
        </Column>
      </Row>
      {showBar && <BottomBar menu={menu} current={current} open={navigate} />}
    </Frame>
  );
}

const Frame = styled(KeyboardAvoidingView)<{$left: number; $right: number}>`
  flex: 1;
  padding-left: ${({$left}) => $left}px;
  padding-right: ${({$right}) => $right}px;
  background-color: ${color('page')};
`;
