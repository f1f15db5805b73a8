const first = async (client, path) => (await client.ok.get(path)).items[0];

const AS_LISTED = async ({path}) => [path];

/**
 * The addresses at which each screen is checked, for the person `me`. `path` is
 * the screen's own, and `people` are the demo's sign-ins by role.
 */
export const addresses = {
  SignIn: AS_LISTED,
  CreateOrganisation: AS_LISTED,
  ForgotPassword: AS_LISTED,
  AcceptInvite: AS_LISTED,
  ResetPassword: AS_LISTED,

  Home: AS_LISTED,
  More: AS_LISTED,
  Inbox: AS_LISTED,
  Profile: AS_LISTED,

  History: AS_LISTED,
  Day: async () => ['history/2027-03-23'],
  Corrections: AS_LISTED,
  NewCorrection: AS_LISTED,
  Correction: async ({people}) => [
    `corrections/${(await first(people.employee, '/corrections')).id}`,
  ],

  Leave: AS_LISTED,
  ApplyLeave: AS_LISTED,
  LeaveRequest: async ({people}) => [
    `leave/${(await first(people.employee, '/leave-requests')).id}`,
  ],
  LeaveTypes: AS_LISTED,
  Holidays: AS_LISTED,
  Payslips: AS_LISTED,
  PayslipUpload: AS_LISTED,

  Approvals: async ({path}) => [
    path,
    `${path}?tab=leave`,
    `${path}?tab=corrections`,
  ],
  async Approval({me}) {
    const day = await first(me, '/approvals/attendance');
    const leave = await first(me, '/approvals/leave');
    const correction = await first(me, '/approvals/corrections');
    return [
      `approvals/attendance/${day.employeeId}_${day.date}`,
      `approvals/leave/${leave.id}`,
      `approvals/corrections/${correction.id}`,
    ];
  },
  TeamToday: AS_LISTED,
  Timesheet: AS_LISTED,
  Settings: AS_LISTED,

  Employees: async ({path, people}) => [
    `${path}?selected=${people.employee.id}`,
  ],
  Employee: async ({people}) => [`employees/${people.employee.id}`],
  EmployeeForm: async ({path, people}) => [
    path,
    `${path}?id=${people.employee.id}`,
  ],
  EmployeeImport: AS_LISTED,
};
