import {useState, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {discardQuestion} from 'lib/forms/useLeaveGuard';
import {asApiError} from 'services/api/errors';
import {Button, type ButtonProps} from '../Button';
import {SubmitButton} from '../fields/SubmitButton';
import {Notice} from '../Notice';
import {ConfirmSheet} from './ConfirmSheet';
import {Sheet} from './Sheet';

interface Removal {
  title: string;
  message: string;
  run: () => Promise<unknown>;
}

interface Props extends Pick<ButtonProps, 'variant' | 'disabled'> {
  title: string;
  form: ComponentProps<typeof SubmitButton>['form'] & {
    dirty: boolean;
    unsure: boolean;
  };
  /** "Save" unless given. */
  submitLabel?: string;
  /** Adds "Delete", which asks first. */
  removal?: Removal;
  onClose: () => void;
  children: ReactNode;
}

/** Every form in a sheet, which asks before it drops what was typed. Render it only while it is open. */
export function FormSheet(props: Props) {
  const {t} = useTranslation();
  const {form, submitLabel = t('common.save'), removal, onClose} = props;
  const [leaving, setLeaving] = useState(false);
  return (
    <Sheet
      title={props.title}
      onClose={form.dirty ? () => setLeaving(true) : onClose}
      footer={
        <SubmitButton
          form={form}
          label={submitLabel}
          variant={props.variant}
          disabled={props.disabled}>
          {removal && <DeleteButton {...removal} onDeleted={onClose} />}
        </SubmitButton>
      }>
      {props.children}
      {leaving && (
        <ConfirmSheet
          {...discardQuestion(form.unsure)}
          onConfirm={onClose}
          onClose={() => setLeaving(false)}
        />
      )}
    </Sheet>
  );
}

/** A failure shows in the question itself, since a sheet covers the snackbar. */
function DeleteButton({
  run,
  onDeleted,
  ...question
}: Removal & {onDeleted: () => void}) {
  const {t} = useTranslation();
  const [asking, setAsking] = useState<{busy?: boolean; failure?: string}>();

  function confirm() {
    setAsking({busy: true});
    run().then(onDeleted, (error: unknown) =>
      setAsking({failure: asApiError(error).message}),
    );
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('common.delete')}
        onPress={() => setAsking({})}
      />
      {asking && (
        <ConfirmSheet
          {...question}
          danger
          busy={asking.busy}
          confirmLabel={t('common.delete')}
          onConfirm={confirm}
          onClose={() => setAsking(undefined)}>
          {asking.failure ? (
            <Notice tone="danger" message={asking.failure} />
          ) : null}
        </ConfirmSheet>
      )}
    </>
  );
}
