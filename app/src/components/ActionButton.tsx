import {useAction, type ActionOptions} from 'lib/useAction';
import {Button, type ButtonProps} from './Button';

interface Props extends Omit<ButtonProps, 'onPress' | 'busy'>, ActionOptions {
  work: () => Promise<unknown>;
}

/** A button that spins while its work runs, and tells of a failure. */
export function ActionButton({work, ask, done, ...button}: Props) {
  const {run, busy} = useAction(work, {ask, done});
  return <Button {...button} busy={busy} onPress={run} />;
}
