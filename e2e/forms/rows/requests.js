import {
  MONDAY,
  OFFICE,
  TUESDAY,
  punch,
  punchesOf,
  turnClock,
  work,
} from '../../../server/test/support/workweek.js';
import {pickDays} from '../../support/leave.js';
import {button} from '../../support/page.js';
import {itemsOf, tap} from '../steps.js';

const NOT_PENDING = 'no longer pending';

const addLeaveType = async ({admin}) => ({
  annual: await admin.ok.post('/leave-types', {
    name: 'Annual',
    yearlyQuota: 12,
  }),
});

const askForLeave = ({employee, annual}) =>
  employee.ok.post('/leave-requests', {
    leaveTypeId: annual.id,
    startDate: '2027-03-03',
    endDate: '2027-03-03',
    reason: 'Trip',
  });

const askForCorrection = ({employee}) =>
  employee.ok.post('/corrections', {
    date: MONDAY,
    type: 'out',
    time: '17:30',
    reason: 'Forgot',
  });

const workedMonday =
  (times) =>
  async ({site, employee}) => {
    await work(site.server, employee, MONDAY, times);
    await turnClock(site.server, TUESDAY, '15:00');
  };

const LEAVE = {
  noun: 'leave',
  list: '/leave-requests',
  routes: {decide: 'decideLeave', cancel: 'cancelLeave'},
  given: async (world) => ({
    item: await askForLeave({...world, ...(await addLeaveType(world))}),
  }),
  read: ({employee}) => itemsOf(employee, '/leave-requests'),
  screen: 'leave',
};

const CORRECTION = {
  noun: 'a correction',
  list: '/corrections',
  routes: {decide: 'decideCorrection', cancel: 'cancelCorrection'},
  async given(world) {
    await workedMonday(['09:00'])(world);
    return {item: await askForCorrection(world)};
  },
  read: ({employee}) => itemsOf(employee, '/corrections'),
  screen: 'corrections',
};

const readMonday = async ({employee}) =>
  (await itemsOf(employee, '/attendance-days?month=2027-03'))[0];

const DAY = {
  noun: 'a day',
  list: '/attendance-days',
  routes: {decide: 'decideDay'},
  async given(world) {
    await workedMonday(['09:00', '17:30'])(world);
    return {item: await readMonday(world)};
  },
  read: async (world) => [{status: (await readMonday(world)).approval}],
};

const decidedMeanwhile = ({list}, status, told = NOT_PENDING) => ({
  change: ({admin, item}) =>
    admin.ok.post(`${list}/${item.id}/decision`, {status, comment: 'By Ada'}),
  told,
  stored: [{status}],
});

const deciding = (kind) => ({
  route: kind.routes.decide,
  as: 'manager',
  given: kind.given,
  at: ({item}) =>
    kind === DAY
      ? `approvals/attendance/${item.employeeId}_${item.date}`
      : `approvals/${kind.screen}/${item.id}`,
  read: kind.read,
});

const approval = (kind) => ({
  ...deciding(kind),
  name: `Approve ${kind.noun}`,
  press: 'Approve',
  told: 'Approved for Eli Roth',
  stored: [{status: 'approved'}],
  meanwhile: decidedMeanwhile(kind, 'rejected'),
});

const cancellation = (kind) => ({
  name: `Cancel ${kind.noun}`,
  route: kind.routes.cancel,
  as: 'employee',
  given: kind.given,
  at: ({item}) => `${kind.screen}/${item.id}`,
  press: ['Cancel request', 'Yes, cancel it'],
  told: 'Request cancelled',
  read: kind.read,
  stored: [{status: 'cancelled'}],
  meanwhile: decidedMeanwhile(kind, 'approved'),
});

export const requestRows = [
  {
    name: 'Punch',
    route: 'punch',
    as: 'employee',
    at: '',
    press: 'Punch In',
    told: 'your punch did arrive',
    read: ({employee}) => punchesOf(employee),
    stored: [{type: 'in'}],
    meanwhile: {
      change: ({employee}) => punch(employee, 'in'),
      told: /already punched in/i,
      stored: [{type: 'in', lat: OFFICE.lat}],
    },
  },
  {
    name: 'Apply for leave',
    form: 'screens/leave/ApplyLeaveScreen.tsx',
    route: 'requestLeave',
    as: 'employee',
    given: addLeaveType,
    at: 'leave/apply',
    open: (page) => pickDays(page, 3),
    type: {Reason: 'Dentist'},
    press: 'Submit request',
    told: 'Leave request sent',
    read: LEAVE.read,
    stored: [{reason: 'Dentist'}],
    meanwhile: {
      change: askForLeave,
      told: 'These dates overlap',
      stored: [{reason: 'Trip'}],
    },
  },
  {
    name: 'Request a correction',
    form: 'screens/corrections/NewCorrectionScreen.tsx',
    route: 'requestCorrection',
    as: 'employee',
    given: workedMonday(['09:00']),
    at: `corrections/new?date=${MONDAY}`,
    type: {Time: '17:00', Reason: 'Flat battery'},
    press: 'Send request',
    told: 'Correction requested',
    read: CORRECTION.read,
    stored: [{time: '17:00'}],
    meanwhile: {
      change: askForCorrection,
      told: /already/,
      stored: [{time: '17:30'}],
    },
  },
  ...[LEAVE, CORRECTION].map(cancellation),
  ...[LEAVE, CORRECTION, DAY].map(approval),
  {
    ...deciding(LEAVE),
    name: 'Reject leave',
    form: 'components/requests/DecisionBar.tsx',
    open: tap('Reject'),
    type: {Comment: 'Stocktaking'},
    press: 'Confirm rejection',
    told: 'Rejected for Eli Roth',
    stored: [{status: 'rejected', comment: 'Stocktaking'}],
    meanwhile: {...decidedMeanwhile(LEAVE, 'approved'), closes: true},
  },
  {
    ...deciding(DAY),
    name: 'Approve days in bulk',
    route: 'approveDays',
    at: 'approvals',
    open: (page) => page.getByRole('checkbox', {name: 'Select all'}).click(),
    press: 'Approve 1 day',
    told: /^1 day approved$/,
    stored: [{status: 'approved'}],
    meanwhile: decidedMeanwhile(DAY, 'rejected', '0 days approved, 1 skipped'),
  },
  {
    name: 'Mark the inbox as read',
    route: 'readNotifications',
    as: 'manager',
    given: LEAVE.given,
    at: 'inbox',
    press: 'Mark all as read',
    told: (page) =>
      button(page, 'Mark all as read').waitFor({state: 'detached'}),
    read: ({manager}) => manager.ok.get('/notifications'),
    stored: {unread: 0},
    meanwhile: 'Only its owner changes an inbox, and only from unread to read.',
  },
];
