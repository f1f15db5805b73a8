import {useRef, useState} from 'react';
import {useConfirm, type Confirmation} from 'components/sheets/ConfirmSheet';
import {useSnackbar} from 'components/Snackbar';
import {asApiError} from 'services/api/errors';
import {shieldLastTap} from './lastTap';

export interface ActionOptions {
  /** Asked first. The work runs only after a yes. */
  ask?: Confirmation;
  /** Shown in the snackbar once the work has succeeded. */
  done?: string;
}

/** For work behind a button that has no form: one run at a time, and a failure in the snackbar. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  {ask, done}: ActionOptions = {},
) {
  const tell = useSnackbar();
  const confirm = useConfirm();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      if (ask && !(await confirm(ask))) return;
      await work(...args);
      if (done) tell(done);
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
