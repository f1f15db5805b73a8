import {leaveTypeFields, type LeaveType} from '@hrms/core';
import {SwitchField} from 'components/fields/Choice';
import {NumberField} from 'components/fields/NumberField';
import {TextField} from 'components/fields/TextField';
import {FormSheet} from 'components/sheets/FormSheet';
import {useForm} from 'lib/forms/useForm';
import {useTranslation} from 'react-i18next';
import {
  useAddLeaveType,
  useRemoveLeaveType,
  useUpdateLeaveType,
} from 'store/leave';

interface Props {
  /** Left out, a new one. Saving an archived one restores it. */
  type?: LeaveType;
  onClose: () => void;
}

export function LeaveTypeSheet({type, onClose}: Props) {
  const {t} = useTranslation();
  const add = useAddLeaveType();
  const update = useUpdateLeaveType();
  const remove = useRemoveLeaveType();
  const form = useForm({
    schema: leaveTypeFields,
    defaults: {
      name: type?.name ?? '',
      yearlyQuota: type?.yearlyQuota ?? null,
      allowHalfDay: type?.allowHalfDay ?? true,
      requiresAttachment: type?.requiresAttachment ?? false,
    },
    guard: false,
    submit: (body) =>
      type
        ? update({params: {id: type.id}, body: {...body, archived: false}})
        : add({body}),
    onSaved: onClose,
  });
  const removal = type && {
    title: t('leave.types.removeTitle', {name: type.name}),
    message: t('leave.types.removeMessage'),
    run: () => remove({params: {id: type.id}}),
  };
  return (
    <FormSheet
      title={t(type ? 'leave.types.edit' : 'leave.types.add')}
      form={form}
      onClose={onClose}
      {...(type?.archived
        ? {submitLabel: t('leave.types.restore')}
        : {removal})}>
      <TextField {...form.field('name')} label={t('leave.types.name')} />
      <NumberField
        {...form.field('yearlyQuota')}
        label={t('leave.types.quota')}
        hint={type && t('leave.types.quotaHint')}
      />
      <SwitchField
        {...form.field('allowHalfDay')}
        label={t('leave.types.allowHalfDay')}
      />
      <SwitchField
        {...form.field('requiresAttachment')}
        label={t('leave.types.requiresAttachment')}
      />
    </FormSheet>
  );
}
