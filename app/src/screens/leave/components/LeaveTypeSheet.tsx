import {routes, type LeaveType} from '@hrms/core';
import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchField} from 'components/fields/Choice';
import {NumberField} from 'components/fields/NumberField';
import {TextField} from 'components/fields/TextField';
import {Notice} from 'components/Notice';
import {FormSheet} from 'components/sheets/FormSheet';
import {yesOrNo} from 'lib/changeText';
import {addOrEdit} from 'lib/forms/addOrEdit';
import {removeChecked} from 'lib/forms/outcome';
import type {Described} from 'lib/forms/saving';
import {useForm} from 'lib/forms/useForm';
import {
  readLeaveType,
  useAddLeaveType,
  useRemoveLeaveType,
  useUpdateLeaveType,
} from 'store/leave';

interface Props {
  /** Left out, a new one. Saving an archived one restores it. */
  type?: LeaveType;
  onClose: () => void;
}

const valuesOf = (type?: LeaveType) => ({
  name: type?.name ?? '',
  yearlyQuota: type?.yearlyQuota ?? null,
  allowHalfDay: type?.allowHalfDay ?? true,
  requiresAttachment: type?.requiresAttachment ?? false,
  archived: type?.archived ?? false,
});

export function LeaveTypeSheet({type, onClose}: Props) {
  const {t} = useTranslation();
  const calls = {
    add: useAddLeaveType(),
    update: useUpdateLeaveType(),
    read: readLeaveType,
  };
  const remove = useRemoveLeaveType();
  // One that is archived while the sheet is open stays archived.
  const [restoring] = useState(type?.archived);
  const flag = (
    name: 'allowHalfDay' | 'requiresAttachment' | 'archived',
    on: boolean,
  ): Described => [t(`leave.types.${name}`), yesOrNo(on)];
  const form = useForm({
    schema: routes.updateLeaveType.body,
    defaults: valuesOf(type),
    toInput: (values) => ({...values, archived: values.archived && !restoring}),
    saving: addOrEdit(type, calls, {
      valuesOf,
      holds: (record, body) => isEqual(valuesOf(record), body),
      describe: (values) => ({
        name: [t('leave.types.name'), values.name],
        yearlyQuota: [t('leave.types.quota'), String(values.yearlyQuota)],
        allowHalfDay: flag('allowHalfDay', values.allowHalfDay),
        requiresAttachment: flag(
          'requiresAttachment',
          values.requiresAttachment,
        ),
        archived: flag('archived', values.archived),
      }),
    }),
    onSaved: onClose,
  });
  const {archived} = form.values;
  const removal = type && {
    title: t('leave.types.removeTitle', {name: type.name}),
    message: t('leave.types.removeMessage'),
    run: () =>
      removeChecked(
        () => remove({params: {id: type.id}, query: {version: type.version}}),
        async () => !(await readLeaveType(type.id)).archived,
      ),
  };
  return (
    <FormSheet
      title={t(type ? 'leave.types.edit' : 'leave.types.add')}
      form={form}
      submitLabel={restoring ? t('leave.types.restore') : undefined}
      removal={archived ? undefined : removal}
      onClose={onClose}>
      {archived && !restoring && (
        <Notice tone="warning" message={t('leave.types.archivedMeanwhile')} />
      )}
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
