import type {Payslip} from '@hrms/core';
import {request} from 'services/api/client';
import {defineList, defineWrite} from './api/define';

export const usePayslips = defineList('listPayslips', ['Payslips']);
export const useAddPayslip = defineWrite('addPayslip', ['Payslips']);
export const useRemovePayslip = defineWrite('removePayslip', ['Payslips']);

/** Asks the server, to learn what became of a change that got no answer. */
export async function findPayslip(
  employeeId: string,
  isWanted: (payslip: Payslip) => boolean,
) {
  const query = {employeeId, limit: 200};
  return (await request('listPayslips', {query})).items.find(isWanted);
}
