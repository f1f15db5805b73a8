import {defineRead} from './api/define';
import {useAppDispatch} from './hooks';
import {signedIn, type Arrival} from './session/slice';

/** Whether sign-up is open, and whether mail can be sent. */
export const useServerInfo = defineRead('getServer', ['Organisation']);

/** Takes the reply of any route that signs someone in. */
export function useEnter() {
  const dispatch = useAppDispatch();
  return (arrival: Arrival) => void dispatch(signedIn(arrival));
}
