export const timesheet = {
  running: 'This month has not ended, so its figures will still change.',
  resolved: 'Nothing is unresolved in this month.',
  unresolved: 'Still unresolved',
  unresolvedHint:
    'You can export now. The file shows these apart from approved time.',
  open: {
    pendingDays: 'Days awaiting approval',
    openCorrections: 'Open corrections',
    openLeave: 'Open leave requests',
    incompleteDays: 'Incomplete days',
    rejectedDays: 'Rejected days',
  },
  inDetail: 'Listed in the daily detail',
  format: 'File',
  kind: {xlsx: 'Excel (XLSX)', csv: 'CSV', detail: 'Daily detail (CSV)'},
  perPerson: 'A row for each person',
  perDay: 'A row for each person and day',
  export: 'Export',
  file: 'timesheet',
  detailFile: 'timesheet-days',
};
