import {ConfirmProvider} from 'components/sheets/ConfirmSheet';
import {SnackbarProvider} from 'components/Snackbar';
import {Navigation} from 'navigation/Navigation';
import {useEffect, useState} from 'react';
import {useColorScheme} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import type {PushChannel} from 'services/push/PushChannel';
import {createSocketChannel} from 'services/push/socketChannel';
import {useAppSelector} from 'store/hooks';
import {createStore} from 'store/store';
import {ThemeProvider} from 'styled-components/native';
import {darkTheme, lightTheme} from 'theme/theme';

function WhenRestored() {
  return useAppSelector(({session}) => session.restored) && <Navigation />;
}

export default function App({push}: {push?: PushChannel}) {
  const [{store, start}] = useState(() =>
    createStore(push ?? createSocketChannel()),
  );
  useEffect(start, [start]);
  return (
    <Provider store={store}>
      <ThemeProvider
        theme={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
        <SafeAreaProvider>
          <SnackbarProvider>
            <ConfirmProvider>
              <WhenRestored />
            </ConfirmProvider>
          </SnackbarProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </Provider>
  );
}
