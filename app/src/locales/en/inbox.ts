export const inbox = {
  empty: 'Nothing yet',
  emptyHint: 'Requests, decisions and new payslips show here.',
  markAll: 'Mark all as read',
  unread: 'New',
  title: {
    correction_requested: 'Correction request',
    correction_approved: 'Correction approved',
    correction_rejected: 'Correction rejected',
    leave_requested: 'Leave request',
    leave_approved: 'Leave approved',
    leave_rejected: 'Leave rejected',
    day_approved: 'Attendance approved',
    day_rejected: 'Attendance rejected',
    payslip_uploaded: 'New payslip',
  },
  // `_another` is about someone else's request, and `_several` about several days.
  text: {
    correction_requested: '{{name}} asked to correct {{day}} for you.',
    correction_requested_another: '{{owner}} asks to correct {{day}}.',
    correction_approved: '{{name}} approved your correction for {{day}}.',
    correction_approved_another:
      '{{name}} approved the correction of {{day}} for {{owner}}.',
    correction_rejected: '{{name}} rejected your correction for {{day}}.',
    correction_rejected_another:
      '{{name}} rejected the correction of {{day}} for {{owner}}.',
    leave_requested: '{{name}} applied for leave from {{day}} for you.',
    leave_requested_another: '{{owner}} asks for leave from {{day}}.',
    leave_approved: '{{name}} approved your request for leave from {{day}}.',
    leave_approved_another:
      '{{name}} approved leave from {{day}} for {{owner}}.',
    leave_rejected: '{{name}} rejected your request for leave from {{day}}.',
    leave_rejected_another:
      '{{name}} rejected leave from {{day}} for {{owner}}.',
    day_approved: '{{name}} approved your hours of {{day}}.',
    day_approved_several:
      '{{name}} approved your hours of {{days}} days: {{dates}}.',
    day_rejected: '{{name}} rejected your hours of {{day}}.',
    payslip_uploaded: 'Your payslip for {{month}} is ready.',
  },
};
