export const holidays = {
  add: 'Add holiday',
  edit: 'Edit holiday',
  name: 'Name',
  date: 'Date',
  optional: 'Optional',
  mandatory: 'Mandatory',
  optionalHint: 'Like a mandatory holiday, it costs no leave.',
  none: 'No holidays in {{year}}',
  noneForAdmin: 'Add the days on which your organisation is closed.',
  noneForOthers: 'They show here once your admin adds them.',
  removeTitle: 'Delete {{name}}?',
  removeMessage: 'Leave that covers this date is counted again.',
};
