import {fields, periodOf, yearOf, type Payslip} from '@hrms/core';
import {useConfirm} from 'components/sheets/ConfirmSheet';
import type {Attempt} from 'lib/forms/saving';
import {useFormat} from 'lib/useFormat';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {asApiError} from 'services/api/errors';
import type {PickedFile} from 'services/device/files';
import {useUpload} from 'store/files';
import {findPayslip, useAddPayslip} from 'store/payslips';
import * as z from 'zod';

export const filledIn = z.object({
  employee: z.object({id: fields.id, name: z.string()}),
  month: fields.month,
  file: z.custom<PickedFile>(Boolean),
});

type Sent = Attempt<unknown, z.infer<typeof filledIn>>;

const monthOf = (period: string) => ({
  year: yearOf(period),
  month: Number(period.slice(5)),
});

/** Uploads the file, and asks before it takes the place of the month's payslip. */
export function useGivePayslip() {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const upload = useUpload();
  const add = useAddPayslip();
  // A payslip keeps its id when it is replaced, so its file shows which try was saved.
  const fileIds = useRef(new Map<PickedFile['content'], string>()).current;

  async function send({body: {employee, month, file}}: Sent) {
    const fileId = await upload(file);
    fileIds.set(file.content, fileId);
    const body = {employeeId: employee.id, ...monthOf(month), fileId};
    return add({body}).catch(async (error: unknown) => {
      const {code, body: refusal} = asApiError(error);
      const replace =
        code === 'payslip_exists' &&
        (await confirm({
          title: t('payslips.replace.title'),
          message: t('payslips.replace.message', {
            name: employee.name,
            month: format.month(month),
          }),
          confirmLabel: t('payslips.replace.action'),
          danger: true,
        }));
      if (!replace) throw error;
      const {id: replacesId, version} = refusal.current as Payslip;
      return add({body: {...body, replace, replacesId, version}});
    });
  }

  const findSaved = ({body: {employee, month, file}}: Sent) =>
    findPayslip(
      employee.id,
      (payslip) =>
        payslip.fileId === fileIds.get(file.content) &&
        periodOf(payslip) === month,
    );

  return {kind: 'once', send, findSaved} as const;
}
