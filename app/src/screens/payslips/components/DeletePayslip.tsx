import {periodOf, type Payslip} from '@hrms/core';
import {mdiDeleteOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {IconButton} from 'components/IconButton';
import {removeChecked} from 'lib/forms/outcome';
import {useAction} from 'lib/useAction';
import {useFormat} from 'lib/useFormat';
import {findPayslip, useRemovePayslip} from 'store/payslips';

interface Props {
  payslip: Payslip;
  ownerName: string;
}

export function DeletePayslip({payslip, ownerName}: Props) {
  const {t} = useTranslation();
  const remove = useRemovePayslip();
  const {id, employeeId, version} = payslip;
  const words = {name: ownerName, month: useFormat().month(periodOf(payslip))};
  const deleting = useAction(
    () =>
      removeChecked(
        () => remove({params: {id}, query: {version}}),
        () => findPayslip(employeeId, (other) => other.id === id),
      ),
    {
      ask: {
        title: t('payslips.remove.title'),
        message: t('payslips.remove.message', words),
        confirmLabel: t('common.delete'),
        danger: true,
      },
      done: t('payslips.remove.done', words),
    },
  );
  return (
    <IconButton
      icon={mdiDeleteOutline}
      label={t('payslips.remove.label', words)}
      onPress={deleting.run}
    />
  );
}
