export const settings = {
  whenItHolds:
    'A new time zone or schedule holds from the next day. Past days keep what they were.',
  changesFrom:
    'This time zone and schedule hold from {{date}}. Until then, the earlier ones apply.',
  link: {LeaveTypes: 'Leave types and quotas', Holidays: 'Holiday list'},
  office: {
    title: 'Offices',
    hint: 'A punch outside all of them is flagged as off-site.',
    none: 'With no office, no punch is flagged as off-site.',
    add: 'Add office',
    edit: 'Edit office',
    gone: 'Someone has removed this office. Add it again if it is still needed.',
    remove: 'Remove',
    removeNamed: 'Remove {{name}}',
    removeQuestion: 'Remove {{name}}?',
    removeHint: 'Punches already made keep their flags.',
  },
};
