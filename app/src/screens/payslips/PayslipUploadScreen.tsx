import {fields, message, yearOf} from '@hrms/core';
import {Card} from 'components/Card';
import {Field} from 'components/fields/Field';
import {FileField} from 'components/fields/FileField';
import {PersonField, type Person} from 'components/fields/PersonField';
import {SubmitButton} from 'components/fields/SubmitButton';
import {useConfirm} from 'components/sheets/ConfirmSheet';
import {useSnackbar} from 'components/Snackbar';
import {MonthStepper} from 'components/Stepper';
import {Screen} from 'layouts/Screen';
import {useForm} from 'lib/forms/useForm';
import {useFormat} from 'lib/useFormat';
import type {ScreenProps} from 'navigation/routes';
import {useTranslation} from 'react-i18next';
import {asApiError} from 'services/api/errors';
import type {PickedFile} from 'services/device/files';
import {useUpload} from 'store/files';
import {useAddPayslip} from 'store/payslips';
import {usePerson} from 'store/person';
import {useLanguage} from 'store/session/hooks';
import * as z from 'zod';

const filledIn = z.object({
  employee: z.object({id: fields.id, name: z.string()}),
  month: fields.month,
  file: z.custom<PickedFile>(Boolean),
});

/** Uploads the file, and asks before it takes the place of the month's payslip. */
function useGivePayslip() {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const tell = useSnackbar();
  const upload = useUpload();
  const add = useAddPayslip();
  return async ({employee, month, file}: z.infer<typeof filledIn>) => {
    const words = {name: employee.name, month: format.month(month)};
    const body = {
      employeeId: employee.id,
      year: yearOf(month),
      month: Number(month.slice(5)),
      fileId: await upload(file),
    };
    await add({body}).catch(async (error: unknown) => {
      const replace =
        asApiError(error).code === 'payslip_exists' &&
        (await confirm({
          title: t('payslips.replace.title'),
          message: t('payslips.replace.message', words),
          confirmLabel: t('payslips.replace.action'),
          danger: true,
        }));
      if (!replace) throw error;
      return add({body: {...body, replace}});
    });
    tell(t('payslips.done', words));
  };
}

export default function PayslipUploadScreen({
  route,
  navigation,
}: ScreenProps<'PayslipUpload'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const employeeId = route.params?.employeeId;
  const given = usePerson(employeeId);
  const form = useForm({
    schema: filledIn,
    defaults: {
      employee: null as Person | null,
      month: useFormat().today().slice(0, 7),
      file: null as PickedFile | null,
    },
    toInput: (values) => ({...values, employee: values.employee ?? given}),
    check: ({employee, file}) => ({
      employee: (employee ?? given) ? undefined : t('payslips.chooseEmployee'),
      file: file ? undefined : message(language, 'file_missing'),
    }),
    submit: useGivePayslip(),
    onSaved(_, {month, employee}) {
      // Payslips come in runs, so the month stays for the next person.
      if (!employeeId) form.reset({month, employee: null, file: null});
      else
        navigation.popTo('Payslips', {employeeId: employee?.id ?? employeeId});
    },
  });
  const employee = form.field('employee');
  const month = form.field('month');
  const file = form.field('file');
  const attachError = form.field('file', 'fileId').error;

  return (
    <Screen
      title={t('payslips.upload')}
      footer={<SubmitButton form={form} label={t('payslips.upload')} />}>
      <Card>
        <PersonField
          {...employee}
          value={employee.value ?? given}
          label={t('payslips.employee')}
        />
        <Field label={t('payslips.month')} error={month.error}>
          <MonthStepper value={month.value} onChange={month.onChange} />
        </Field>
        <FileField
          {...file}
          error={file.error ?? attachError}
          sources={['pdf']}
          label={t('payslips.file')}
        />
      </Card>
    </Screen>
  );
}
