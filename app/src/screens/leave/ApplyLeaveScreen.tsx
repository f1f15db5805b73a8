import {routes, yearOf, type LeaveBalance, type Period} from '@hrms/core';
import {mdiBeach} from '@mdi/js';
import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {SwitchField} from 'components/fields/Choice';
import {Field} from 'components/fields/Field';
import {FileField} from 'components/fields/FileField';
import {SubmitButton} from 'components/fields/SubmitButton';
import {TextField} from 'components/fields/TextField';
import {BalanceTiles} from 'components/requests/BalanceTiles';
import {EmptyState} from 'components/States';
import {Screen} from 'layouts/Screen';
import {holding, savedIf} from 'lib/forms/outcome';
import {useForm} from 'lib/forms/useForm';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation, type ScreenProps} from 'navigation/routes';
import type {PickedFile} from 'services/device/files';
import {usePerson} from 'store/employees';
import {useUpload} from 'store/files';
import {
  readLeaveRequest,
  useBalances,
  useLeaveTypes,
  useRequestLeave,
} from 'store/leave';
import {useMayCall} from 'store/session/hooks';
import {DateRangeField} from './components/DateRangeField';
import {LeaveCost} from './components/LeaveCost';

const BLANK = {
  leaveTypeId: '',
  dates: null as Period | null,
  halfDay: false,
  reason: '',
  file: null as PickedFile | null,
};

function useLeaveForm(employeeId: string | undefined, offered: LeaveBalance[]) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const upload = useUpload();
  const requestLeave = useRequestLeave();
  const [filesById] = useState(
    () => new Map<string | null, PickedFile | null>(),
  );
  // With one type on offer there is nothing to choose.
  const only = offered.length === 1 ? offered[0]?.leaveTypeId : undefined;
  const plan = ({leaveTypeId, dates, halfDay}: typeof BLANK) => ({
    employeeId,
    leaveTypeId: only ?? leaveTypeId,
    startDate: dates?.from ?? '',
    endDate: dates?.to ?? '',
    halfDay,
  });
  const form = useForm({
    schema: routes.requestLeave.body,
    defaults: BLANK,
    toInput: (values) => ({...plan(values), reason: values.reason}),
    check: (values) => ({
      leaveTypeId: plan(values).leaveTypeId ? undefined : t('leave.chooseType'),
      startDate: values.dates ? undefined : t('leave.chooseDates'),
    }),
    saving: {
      kind: 'once',
      async send({id, body, values: {file}}) {
        const attachmentFileId = file && (await upload(file));
        filesById.set(attachmentFileId, file);
        return requestLeave({body: {...body, id, attachmentFileId}});
      },
      findSaved: ({id, body, values: {file}}) =>
        savedIf(
          readLeaveRequest(id),
          (saved) =>
            holding(body)(saved) &&
            isEqual(filesById.get(saved.attachmentFileId), file),
        ),
    },
    done: t('leave.sent'),
    onSaved: () => navigation.popTo('Leave', {employeeId}),
  });
  // The field that a refusal is about may lie below the fold.
  const summary = () => form.refusal?.message ?? form.summary();
  return {form: {...form, summary}, leave: plan(form.values)};
}

export default function ApplyLeaveScreen({route}: ScreenProps<'ApplyLeave'>) {
  const {t} = useTranslation();
  const employeeId = route.params?.employeeId;
  const person = usePerson(employeeId);
  const year = yearOf(useFormat().today());
  const balances = useBalances({query: {employeeId, year}});
  const offered = balances.data?.items ?? [];
  const {form, leave} = useLeaveForm(employeeId, offered);
  const type = useLeaveTypes({query: {}}).items.find(
    ({id}) => id === leave.leaveTypeId,
  );

  const typeField = form.field('leaveTypeId');
  const dates = form.field('dates', 'startDate');
  const endError = form.field('dates', 'endDate').error;
  const file = form.field('file');
  const attachError = form.field('file', 'attachmentFileId').error;

  const fields = () => (
    <>
      <Field label={t('leave.type')} error={typeField.error}>
        <BalanceTiles
          balances={offered}
          choice={{
            label: t('leave.type'),
            value: leave.leaveTypeId,
            onChange: typeField.onChange,
          }}
        />
      </Field>
      <Card>
        <DateRangeField
          {...dates}
          error={dates.error ?? endError}
          label={t('leave.dates')}
        />
        {(type?.allowHalfDay !== false || leave.halfDay) && (
          <SwitchField {...form.field('halfDay')} label={t('leave.halfDay')} />
        )}
      </Card>
      {leave.leaveTypeId && leave.startDate ? (
        <LeaveCost leave={leave} quiet={form.summary() !== undefined} />
      ) : null}
      <Card>
        <TextField
          {...form.field('reason')}
          multiline
          optional
          label={t('approvals.reason')}
        />
        <FileField
          {...file}
          error={file.error ?? attachError}
          optional={!type?.requiresAttachment}
          sources={['camera', 'library', 'pdf']}
          label={t('leave.attachment')}
        />
      </Card>
    </>
  );

  return (
    <Screen
      title={t('leave.apply')}
      subtitle={person?.name}
      query={balances}
      footer={
        offered.length > 0 && (
          <SubmitButton form={form} label={t('leave.submit')} />
        )
      }>
      {() => (offered.length > 0 ? fields() : <NoTypes />)}
    </Screen>
  );
}

function NoTypes() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const mayEdit = useMayCall('addLeaveType');
  return (
    <EmptyState
      icon={mdiBeach}
      title={t('leave.types.none')}
      message={t(
        mayEdit ? 'leave.types.noneForAdmin' : 'leave.types.noneForOthers',
      )}
      action={
        mayEdit && {
          label: t('leave.types.setUp'),
          onPress: () => navigation.navigate('LeaveTypes'),
        }
      }
    />
  );
}
