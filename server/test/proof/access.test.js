import {routes} from '@hrms/core';
import {beforeAll, beforeEach, expect, test} from 'vitest';
import {foundCompany} from '../support/company.js';
import {useServer} from '../support/server.js';
import {buildWorld, pathOf} from '../support/world.js';
import {requestFor} from './requests.js';

// Every request is about `employee`, who reports to `manager`. `outsider` is another organisation's admin.
const CALLERS = [
  'guest',
  'leaver',
  'colleague',
  'employee',
  'otherManager',
  'manager',
  'admin',
  'outsider',
];

// prettier-ignore
const EXPECTED = {
  //                       guest leaver colleague employee otherManager manager admin outsider
  getServer:               [200, 200, 200, 200, 200, 200, 200, 200],
  createOrganisation:      [201, 201, 201, 201, 201, 201, 201, 201],
  login:                   [200, 200, 200, 200, 200, 200, 200, 200],
  describeCode:            [422, 422, 422, 422, 422, 422, 422, 422],
  acceptInvite:            [200, 200, 200, 200, 200, 200, 200, 200],
  refresh:                 [200, 200, 200, 200, 200, 200, 200, 200],
  logout:                  [204, 204, 204, 204, 204, 204, 204, 204],
  forgotPassword:          [204, 204, 204, 204, 204, 204, 204, 204],
  resetPassword:           [422, 422, 422, 422, 422, 422, 422, 422],
  changePassword:          [401, 403, 204, 204, 204, 204, 204, 204],
  getMe:                   [401, 403, 200, 200, 200, 200, 200, 200],
  updateMe:                [401, 403, 200, 200, 200, 200, 200, 200],
  getOrganisation:         [401, 403, 200, 200, 200, 200, 200, 200],
  updateOrganisation:      [401, 403, 403, 403, 403, 403, 200, 200],
  getHome:                 [401, 403, 200, 200, 200, 200, 200, 200],

  listEmployees:           [401, 403, 403, 403, 200, 200, 200, 200],
  getEmployeeSuggestions:  [401, 403, 403, 403, 403, 403, 200, 200],
  getEmployee:             [401, 403, 403, 200, 403, 200, 200, 404],
  saveEmployee:            [401, 403, 403, 403, 403, 403, 200, 404],
  deleteEmployee:          [401, 403, 403, 403, 403, 403, 204, 404],
  inviteEmployee:          [401, 403, 403, 403, 403, 403, 200, 404],
  revokeInvite:            [401, 403, 403, 403, 403, 403, 204, 404],
  resetAccess:             [401, 403, 403, 403, 403, 403, 200, 404],
  previewDeactivation:     [401, 403, 403, 403, 403, 403, 200, 404],
  deactivateEmployee:      [401, 403, 403, 403, 403, 403, 200, 404],
  reactivateEmployee:      [401, 403, 403, 403, 403, 403, 200, 404],
  listEmployeeHistory:     [401, 403, 403, 403, 403, 403, 200, 404],
  changeEmployees:         [401, 403, 403, 403, 403, 403, 200, 200],
  inviteWaiting:           [401, 403, 403, 403, 403, 403, 200, 200],
  importEmployees:         [401, 403, 403, 403, 403, 403, 200, 200],
  downloadImportErrors:    [401, 403, 403, 403, 403, 403, 200, 200],
  downloadImportTemplate:  [401, 403, 403, 403, 403, 403, 200, 200],
  exportEmployees:         [401, 403, 403, 403, 403, 403, 200, 200],

  punch:                   [401, 403, 201, 201, 201, 201, 201, 201],
  listPunches:             [401, 403, 403, 200, 403, 200, 200, 404],
  listDays:                [401, 403, 403, 200, 403, 200, 200, 404],
  decideDay:               [401, 403, 403, 403, 403, 200, 200, 404],
  approveDays:             [401, 403, 403, 403, 200, 200, 200, 200],
  getUnresolved:           [401, 403, 403, 403, 200, 200, 200, 200],
  exportTimesheet:         [401, 403, 403, 403, 200, 200, 200, 200],
  listPendingDays:         [401, 403, 403, 403, 200, 200, 200, 200],
  listTeamToday:           [401, 403, 403, 403, 200, 200, 200, 200],
  listCorrections:         [401, 403, 403, 200, 403, 200, 200, 404],
  previewCorrection:       [401, 403, 403, 200, 403, 403, 200, 404],
  requestCorrection:       [401, 403, 403, 201, 403, 403, 201, 404],
  getCorrection:           [401, 403, 403, 200, 403, 200, 200, 404],
  decideCorrection:        [401, 403, 403, 403, 403, 200, 200, 404],
  cancelCorrection:        [401, 403, 403, 200, 403, 403, 403, 404],
  listPendingCorrections:  [401, 403, 403, 403, 200, 200, 200, 200],

  listLeaveRequests:       [401, 403, 403, 200, 403, 200, 200, 404],
  previewLeave:            [401, 403, 403, 200, 403, 403, 200, 404],
  requestLeave:            [401, 403, 403, 201, 403, 403, 201, 404],
  getLeaveRequest:         [401, 403, 403, 200, 403, 200, 200, 404],
  getLeaveAttachment:      [401, 403, 403, 200, 403, 200, 200, 404],
  decideLeave:             [401, 403, 403, 403, 403, 200, 200, 404],
  cancelLeave:             [401, 403, 403, 200, 403, 403, 403, 404],
  listPendingLeave:        [401, 403, 403, 403, 200, 200, 200, 200],
  listLeaveBalances:       [401, 403, 403, 200, 403, 200, 200, 404],
  listLeaveTypes:          [401, 403, 200, 200, 200, 200, 200, 200],
  getLeaveType:            [401, 403, 200, 200, 200, 200, 200, 404],
  addLeaveType:            [401, 403, 403, 403, 403, 403, 201, 201],
  updateLeaveType:         [401, 403, 403, 403, 403, 403, 200, 404],
  removeLeaveType:         [401, 403, 403, 403, 403, 403, 204, 404],
  listHolidays:            [401, 403, 200, 200, 200, 200, 200, 200],
  getHoliday:              [401, 403, 200, 200, 200, 200, 200, 404],
  addHoliday:              [401, 403, 403, 403, 403, 403, 201, 201],
  updateHoliday:           [401, 403, 403, 403, 403, 403, 200, 404],
  removeHoliday:           [401, 403, 403, 403, 403, 403, 204, 404],

  uploadFile:              [401, 403, 201, 201, 201, 201, 201, 201],
  listPayslips:            [401, 403, 403, 200, 403, 403, 200, 404],
  addPayslip:              [401, 403, 403, 403, 403, 403, 201, 404],
  removePayslip:           [401, 403, 403, 403, 403, 403, 204, 404],
  getPayslipFile:          [401, 403, 403, 200, 403, 403, 200, 404],
  listNotifications:       [401, 403, 200, 200, 200, 200, 200, 200],
  readNotifications:       [401, 403, 204, 204, 204, 204, 204, 204],
  addDevice:               [401, 403, 204, 204, 204, 204, 204, 204],
  removeDevice:            [401, 403, 204, 204, 204, 204, 204, 204],
};

const UNRELATED = ['colleague', 'otherManager', 'outsider'];
const server = useServer({mail: true});

const freshWorld = async () => ({
  ...(await buildWorld(server)),
  outsider: await foundCompany(server),
});

let onlyRead;
beforeAll(async () => void (onlyRead = await freshWorld()));

// Wrong codes count against the one address that every test calls from.
beforeEach(async () => {
  await server.database.write(({store}) =>
    store.kysely.deleteFrom('attempts').execute(),
  );
});

/** What an unrelated caller must neither learn nor change. */
const employeeAsSeenByAdmin = ({admin, employee}) =>
  Promise.all(
    [
      `/employees/${employee.id}`,
      `/attendance-days?month=2027-03&employeeId=${employee.id}`,
    ].map((path) => admin.ok.get(path)),
  );

test.each(Object.entries(routes))(
  '%s answers each kind of caller as written here',
  async (name, route) => {
    expect(EXPECTED[name], `Write down who may call ${name}`).toBeDefined();
    const statuses = [];
    let world = route.method === 'GET' ? onlyRead : undefined;
    for (const caller of CALLERS) {
      world ??= await freshWorld();
      const request = await requestFor(name, world);
      const before = await employeeAsSeenByAdmin(world);
      const {status, body} = await world[caller][route.method.toLowerCase()](
        pathOf(route, request),
        request.body,
      );
      statuses.push(status);

      if (route.access === 'public') continue;
      if (UNRELATED.includes(caller) || status >= 400) {
        expect(
          Buffer.isBuffer(body) ? String(body) : JSON.stringify(body),
        ).not.toContain('Eli Roth');
        expect(await employeeAsSeenByAdmin(world)).toEqual(before);
      } else if (
        route.method !== 'GET' &&
        (request.id || request.body?.employeeId)
      ) {
        // The next caller must find the same thing still there to do.
        world = undefined;
      }
    }
    expect(statuses).toEqual(EXPECTED[name]);
  },
);
