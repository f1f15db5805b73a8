import type {Role} from '@hrms/core';
import {
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {sortBy} from 'es-toolkit';
import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useTheme} from 'styled-components/native';
import {TapShield} from 'components/TapShield';
import {dotted} from 'lib/dotted';
import {serverAddress} from 'services/api/server';
import {openingLink, setPageLanguage} from 'services/page';
import {useAccount} from 'store/session/hooks';
import {allScreens, screensFor} from './registry';
import type {ScreenName, ScreenParams} from './routes';
import {ScreenBoundary} from './ScreenBoundary';
import {Shell} from './Shell';

const Stack = createStackNavigator<ScreenParams>();

const onWeb = Platform.OS === 'web';

const linkingFrom = (first: ScreenName): LinkingOptions<ScreenParams> => ({
  prefixes: ['hrms://'],
  config: {
    path: onWeb ? 'app' : undefined,
    // So that a screen opened by its address has somewhere to go back to.
    initialRouteName: first,
    screens: Object.fromEntries(allScreens.map(({name, path}) => [name, path])),
  },
});

/** In a browser, an address that needed a sign-in opens after it. */
function useAddressAfterSignIn(role: Role | undefined) {
  const navigation = useNavigationContainerRef<ScreenParams>();
  const wanted = useRef(role ? null : openingLink());
  useEffect(() => {
    if (!role || !wanted.current) return;
    const {pathname, search} = new URL(wanted.current);
    wanted.current = null;
    const state = getStateFromPath(
      pathname + search,
      linkingFrom('Home').config,
    );
    const target = allScreens.find(({name}) => name === state?.routes[1]?.name);
    if (
      target &&
      target.access !== 'public' &&
      screensFor(role).includes(target)
    ) {
      navigation.resetRoot(state);
    }
  }, [navigation, role]);
  return navigation;
}

export function Navigation() {
  const {t, i18n} = useTranslation();
  const {dark, color} = useTheme();
  const me = useAccount()?.me;
  const first = me ? 'Home' : serverAddress() ? 'SignIn' : 'Server';
  const linking = useMemo(() => linkingFrom(first), [first]);
  // After a sign-in or sign-out, the stack starts again from the first in this list.
  const screens = sortBy(screensFor(me?.role), [({name}) => name !== first]);
  const navigation = useAddressAfterSignIn(me?.role);
  const base = dark ? DarkTheme : DefaultTheme;
  useEffect(() => setPageLanguage(i18n.language), [i18n.language]);

  return (
    <TapShield>
      <NavigationContainer
        ref={navigation}
        linking={linking}
        theme={{...base, colors: {...base.colors, background: color.page}}}
        documentTitle={{
          formatter: (options) => dotted(options?.title, t('common.appName')),
        }}>
        <Stack.Navigator
          // A browser would take hidden screens out of the layout, and their scroll position with them.
          detachInactiveScreens={!onWeb}
          // Without `flex`, a card grows with its content in a browser, and lists mount every row.
          screenOptions={{headerShown: false, cardStyle: {flex: 1}}}
          screenLayout={({children}) => (
            <ScreenBoundary>{children}</ScreenBoundary>
          )}
          layout={({state, navigation, children}) => (
            <Shell
              state={state}
              navigate={(name) =>
                navigation.navigate(name, undefined, {pop: true})
              }>
              {children}
            </Shell>
          )}>
          {/* No screen outlives the sign-in under which it was opened. */}
          <Stack.Group navigationKey={me?.id ?? 'nobody'}>
            {screens.map(({name, component}) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </TapShield>
  );
}
