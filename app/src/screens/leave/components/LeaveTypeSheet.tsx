import {routes, type EditGuard, type LeaveType} from '@hrms/core';
import {SwitchField} from 'components/fields/Choice';
import {NumberField} from 'components/fields/NumberField';
import {TextField} from 'components/fields/TextField';
import {Notice} from 'components/Notice';
import {FormSheet} from 'components/sheets/FormSheet';
import {isEqual} from 'es-toolkit';
import {yesOrNo} from 'lib/changeText';
import {removeChecked} from 'lib/forms/outcome';
import type {Described, Saving} from 'lib/forms/saving';
import {useForm} from 'lib/forms/useForm';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  readLeaveType,
  useAddLeaveType,
  useRemoveLeaveType,
  useUpdateLeaveType,
} from 'store/leave';
import type {z} from 'zod';

interface Props {
  /** Left out, a new one. Saving an archived one restores it. */
  type?: LeaveType;
  onClose: () => void;
}

const schema = routes.updateLeaveType.body;

const valuesOf = (type?: LeaveType) => ({
  name: type?.name ?? '',
  yearlyQuota: type?.yearlyQuota ?? null,
  allowHalfDay: type?.allowHalfDay ?? true,
  requiresAttachment: type?.requiresAttachment ?? false,
  archived: type?.archived ?? false,
});

type Values = ReturnType<typeof valuesOf>;
type Body = z.output<typeof schema>;

function useSaving(type?: LeaveType): Saving<Values, Body, LeaveType> {
  const {t} = useTranslation();
  const add = useAddLeaveType();
  const update = useUpdateLeaveType();
  const put = ({id, version}: LeaveType, body: Body & EditGuard) =>
    update({params: {id}, body: {...body, version}});
  if (!type) {
    return {
      kind: 'once',
      send: ({id, body}) => add({body: {...body, id}}),
      findSaved: ({id}) => readLeaveType(id),
      amend: (saved, {body}) => put(saved, body),
    };
  }
  return {
    kind: 'edit',
    record: type,
    valuesOf,
    read: () => readLeaveType(type.id),
    send: ({base, body, guard}) => put(base, {...body, ...guard}),
    holds: (record, body) => isEqual(valuesOf(record), body),
    describe: (values) => {
      const flag = (
        name: 'allowHalfDay' | 'requiresAttachment' | 'archived',
      ): Described => [t(`leave.types.${name}`), yesOrNo(values[name])];
      return {
        name: [t('leave.types.name'), values.name],
        yearlyQuota: [t('leave.types.quota'), String(values.yearlyQuota)],
        allowHalfDay: flag('allowHalfDay'),
        requiresAttachment: flag('requiresAttachment'),
        archived: flag('archived'),
      };
    },
  };
}

export function LeaveTypeSheet({type, onClose}: Props) {
  const {t} = useTranslation();
  const remove = useRemoveLeaveType();
  // One that is archived while the sheet is open stays archived.
  const [restoring] = useState(type?.archived);
  const form = useForm({
    schema,
    defaults: valuesOf(type),
    toInput: (values) => ({...values, archived: values.archived && !restoring}),
    saving: useSaving(type),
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
