import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Field} from 'components/fields/Field';
import {FileField} from 'components/fields/FileField';
import {PersonField, type Person} from 'components/fields/PersonField';
import {SubmitButton} from 'components/fields/SubmitButton';
import {useSnackbar} from 'components/Snackbar';
import {MonthStepper} from 'components/Stepper';
import {Screen} from 'layouts/Screen';
import {useForm} from 'lib/forms/useForm';
import {coreText} from 'lib/i18n';
import {useFormat} from 'lib/useFormat';
import type {ScreenProps} from 'navigation/routes';
import type {PickedFile} from 'services/device/files';
import {usePerson} from 'store/employees';
import {filledIn, useGivePayslip} from './useGivePayslip';

export default function PayslipUploadScreen({
  route,
  navigation,
}: ScreenProps<'PayslipUpload'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const tell = useSnackbar();
  const [last, setLast] = useState<Person>();
  const employeeId = route.params?.employeeId;
  const given = usePerson(employeeId);
  const form = useForm({
    schema: filledIn,
    defaults: {
      employee: null as Person | null,
      month: format.today().slice(0, 7),
      file: null as PickedFile | null,
    },
    toInput: (values) => ({...values, employee: values.employee ?? given}),
    check: ({employee, file}) => ({
      employee: (employee ?? given) ? undefined : t('payslips.chooseEmployee'),
      file: file ? undefined : coreText('file_missing'),
    }),
    saving: useGivePayslip(),
    onSaved(payslip, {month, employee}) {
      const owner = employee ?? given;
      tell(t('payslips.done', {name: owner?.name, month: format.month(month)}));
      if (employeeId)
        return navigation.popTo('Payslips', {employeeId: payslip.employeeId});
      // Payslips come in runs, so the month stays for the next person.
      form.reset({month, employee: null, file: null});
      setLast(owner ?? undefined);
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
      {last && (
        <Button
          variant="secondary"
          label={t('payslips.seeOf', {name: last.name})}
          onPress={() => navigation.push('Payslips', {employeeId: last.id})}
        />
      )}
    </Screen>
  );
}
