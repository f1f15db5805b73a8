import {act} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

const listeners = [];

BackHandler.addEventListener = (_event, listener) => {
  listeners.unshift(listener);
  return {remove: () => listeners.splice(listeners.indexOf(listener), 1)};
};

/** Android's Back asks the newest listener first. False where it would close the app. */
export async function pressBack() {
  let handled;
  await act(async () => (handled = listeners.some((listener) => listener())));
  return handled;
}
