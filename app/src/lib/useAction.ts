import {useSnackbar} from 'components/Snackbar';
import {useRef, useState} from 'react';
import {asApiError} from 'services/api/errors';
import {shieldLastTap} from './lastTap';

/** For work behind a button that has no form: one run at a time, and a failure in the snackbar. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
) {
  const tell = useSnackbar();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
      shieldLastTap();
    } catch (error) {
      tell(asApiError(error).message);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {run, busy};
}
