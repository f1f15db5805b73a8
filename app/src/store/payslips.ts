import {defineList, defineWrite} from './api/define';

export const usePayslips = defineList('listPayslips', ['Payslips']);
export const useAddPayslip = defineWrite('addPayslip', ['Payslips']);
