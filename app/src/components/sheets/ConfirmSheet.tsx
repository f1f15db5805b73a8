import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from 'store/session/hooks';
import {Button} from '../Button';
import {Row} from '../Flex';
import {Text} from '../Text';
import {Sheet} from './Sheet';

export interface Confirmation {
  title: string;
  message?: string;
  /** Names the action: "Delete", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Props extends Confirmation {
  busy?: boolean;
  children?: ReactNode;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet(props: Props) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={
        <Row wrap gap={2}>
          <Button
            grow
            variant="secondary"
            label={props.cancelLabel ?? t('common.cancel')}
            onPress={props.onClose}
          />
          <Button
            grow
            variant={props.danger ? 'danger' : 'main'}
            label={props.confirmLabel}
            busy={props.busy}
            onPress={props.onConfirm}
          />
        </Row>
      }>
      {props.message ? <Text variant="large">{props.message}</Text> : null}
      {props.children}
    </Sheet>
  );
}

type Ask = (question: Confirmation) => Promise<boolean>;

const AskContext = createContext<Ask>(async () => false);

/**
 * `if (await confirm({title, confirmLabel})) …`. From inside an open sheet,
 * render a `ConfirmSheet` there instead: iOS only stacks sheets that are nested.
 */
export const useConfirm = () => useContext(AskContext);

export function ConfirmProvider({children}: {children: ReactNode}) {
  const [open, setOpen] = useState<
    Confirmation & {resolve(yes: boolean): void}
  >();
  const ask = useCallback<Ask>(
    (question) => new Promise((resolve) => setOpen({...question, resolve})),
    [],
  );
  // A question does not outlast the sign-in under which it was asked (A7).
  const person = useAccount()?.me.id;
  useEffect(() => setOpen(undefined), [person]);
  const answer = (yes: boolean) => {
    setOpen(undefined);
    open?.resolve(yes);
  };
  return (
    <AskContext value={ask}>
      {children}
      {open && (
        <ConfirmSheet
          {...open}
          onConfirm={() => answer(true)}
          onClose={() => answer(false)}
        />
      )}
    </AskContext>
  );
}
