import {AppState} from 'react-native';

/** Tells each time that the app comes back into view, until the result is called. */
export function watchForeground(listener: (active: true) => void) {
  const watch = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener(true);
  });
  return () => watch.remove();
}
