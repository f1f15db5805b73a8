export const payslips = {
  upload: 'Upload payslip',
  uploaded: 'Uploaded {{date}}',
  none: 'No payslips yet',
  noneHint: 'Each month’s payslip shows here once an admin uploads it.',
  employee: 'Employee',
  chooseEmployee: 'Choose an employee.',
  month: 'Month',
  file: 'Payslip PDF',
  done: '{{month}}: payslip uploaded for {{name}}',
  seeOf: 'See the payslips of {{name}}',
  remove: {
    label: 'Delete payslip: {{month}}',
    title: 'Delete this payslip?',
    message:
      '{{month}}: {{name}} will not be able to open it any more. A copy that they have downloaded stays with them.',
    done: '{{month}}: payslip deleted for {{name}}',
  },
  replace: {
    title: 'Replace this payslip?',
    message:
      '{{month}}: {{name}} already has a payslip. The old file will be deleted.',
    action: 'Replace',
  },
};
