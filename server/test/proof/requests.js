import {upload} from '../support/client.js';
import {addEmployee, organisationForm} from '../support/company.js';
import {pdf} from '../support/files.js';
import {uploadPdf} from '../support/world.js';

const NEW_PASSWORD = 'a wholly new phrase';
const month = '2027-03';
const approve = {status: 'approved'};
const sheet = () => ({
  body: upload('Name,Email\nIda Ny,ida@example.com\n', 'people.csv'),
});
const credentials = ({employee, password}) => ({
  email: employee.employee.email,
  password,
});
const record = ({employee}) => ({id: employee.id});
const about = ({employee}, query) => ({
  query: {employeeId: employee.id, ...query},
});
const missedPunch = ({employee}) => ({
  body: {
    employeeId: employee.id,
    date: '2027-02-25',
    type: 'in',
    time: '09:00',
    nextDay: false,
    reason: 'Forgot',
  },
});
const plannedLeave = ({employee, leaveType}) => ({
  body: {
    employeeId: employee.id,
    leaveTypeId: leaveType.id,
    startDate: '2027-04-05',
    endDate: '2027-04-05',
    halfDay: true,
    reason: 'Dentist',
  },
});

/** For each route that takes input, a request about a world that someone may make. */
const REQUESTS = {
  createOrganisation: () => ({body: organisationForm()}),
  login: (world) => ({body: credentials(world)}),
  describeCode: () => ({body: {code: 'WRONG'}}),
  async acceptInvite({admin}) {
    const {code} = await admin.ok.post(
      `/employees/${(await addEmployee(admin)).id}/invite`,
    );
    return {body: {code, password: NEW_PASSWORD}};
  },
  refresh: async (world) => ({
    body: await world.guest.ok.post('/auth/login', credentials(world)),
  }),
  logout: () => ({body: {refreshToken: 'wrong'}}),
  forgotPassword: () => ({body: {email: 'nobody@example.com'}}),
  resetPassword: () => ({body: {code: 'WRONG', password: NEW_PASSWORD}}),
  changePassword: ({password}) => ({body: {current: password, password}}),
  updateMe: () => ({body: {phone: '123'}}),
  updateOrganisation: () => ({body: {name: 'Birch Works'}}),

  getEmployee: record,
  saveEmployee: ({employee}) => ({
    id: employee.id,
    body: {jobTitle: 'Clerk', version: 1},
  }),
  deleteEmployee: ({invited}) => ({id: invited.id}),
  inviteEmployee: ({invited}) => ({id: invited.id}),
  revokeInvite: ({invited}) => ({id: invited.id}),
  resetAccess: record,
  previewDeactivation: record,
  deactivateEmployee: record,
  reactivateEmployee: ({leaver}) => ({
    id: leaver.id,
    body: {joinDate: '2027-04-01'},
  }),
  listEmployeeHistory: record,
  changeEmployees: ({employee}) => ({
    body: {action: 'department', ids: [employee.id], department: 'Sales'},
  }),
  importEmployees: sheet,
  downloadImportErrors: sheet,

  punch: () => ({body: {type: 'in', lat: 52.52, lng: 13.405, accuracyM: 10}}),
  listPunches: about,
  listDays: (world) => about(world, {month}),
  decideDay: ({day}) => ({id: day.id, body: approve}),
  approveDays: ({day}) => ({body: {ids: [day.id]}}),
  getUnresolved: () => ({query: {month}}),
  exportTimesheet: () => ({query: {month}}),
  listPendingDays: ({manager}) => ({query: {managerId: manager.id}}),
  listTeamToday: ({manager}) => ({query: {managerId: manager.id}}),
  listCorrections: about,
  previewCorrection: missedPunch,
  requestCorrection: missedPunch,
  getCorrection: ({correction}) => ({id: correction.id}),
  decideCorrection: ({correction}) => ({id: correction.id, body: approve}),
  cancelCorrection: ({correction}) => ({id: correction.id}),

  listLeaveRequests: about,
  previewLeave: plannedLeave,
  requestLeave: plannedLeave,
  getLeaveRequest: ({leave}) => ({id: leave.id}),
  getLeaveAttachment: ({leave}) => ({id: leave.id}),
  decideLeave: ({leave}) => ({id: leave.id, body: approve}),
  cancelLeave: ({leave}) => ({id: leave.id}),
  listLeaveBalances: about,
  getLeaveType: ({leaveType}) => ({id: leaveType.id}),
  addLeaveType: () => ({body: {name: 'Sick', yearlyQuota: 5}}),
  updateLeaveType: ({leaveType}) => ({
    id: leaveType.id,
    body: {name: 'Annual', yearlyQuota: 20},
  }),
  removeLeaveType: ({leaveType}) => ({id: leaveType.id}),
  getHoliday: ({holiday}) => ({id: holiday.id}),
  addHoliday: () => ({body: {date: '2027-05-01', name: 'May Day'}}),
  updateHoliday: ({holiday}) => ({
    id: holiday.id,
    body: {date: '2027-03-29', name: 'Easter Monday'},
  }),
  removeHoliday: ({holiday}) => ({id: holiday.id}),

  uploadFile: () => ({body: upload(pdf(), 'paper.pdf')}),
  listPayslips: about,
  addPayslip: async ({employee, admin}) => ({
    body: {
      employeeId: employee.id,
      year: 2027,
      month: 1,
      fileId: await uploadPdf(admin),
    },
  }),
  removePayslip: ({payslip}) => ({id: payslip.id}),
  getPayslipFile: ({payslip}) => ({id: payslip.id}),
  addDevice: () => ({body: {token: 'device'}}),
  removeDevice: () => ({body: {token: 'device'}}),
};

export const requestFor = (name, world) => REQUESTS[name]?.(world) ?? {};
