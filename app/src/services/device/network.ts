import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// Left alone, the library polls a Google address to see if the internet is up.
NetInfo.configure({reachabilityShouldRun: () => false});

// While the state is unknown, a request is worth trying.
const isConnected = (state: NetInfoState) => state.isConnected !== false;

export const isOnline = async (): Promise<boolean> =>
  isConnected(await NetInfo.refresh());

/** Tells the present state and then each change, until the result is called. */
export function watchConnection(
  listener: (online: boolean) => void,
): () => void {
  let last: boolean | undefined;
  const stop = NetInfo.addEventListener((state) => {
    if (isConnected(state) !== last) {
      last = isConnected(state);
      listener(last);
    }
  });
  // iOS reports no change that happened while the app was in the background.
  const waking = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });
  return () => {
    stop();
    waking.remove();
  };
}
