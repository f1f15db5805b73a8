import type {RouteName} from '@hrms/core';

/**
 * The only replies that are stored on the device, where whoever holds it can read them.
 * A route belongs here if a person needs to look at it with no network.
 */
const KEPT_OFFLINE = new Set<RouteName>([
  'getHome',
  'getMe',
  'getOrganisation',
  'listHolidays',
  'listNotifications',
  'listPayslips',

  'listDays',
  'listCorrections',
  'getCorrection',

  'listLeaveTypes',
  'listLeaveBalances',
  'listLeaveRequests',
  'getLeaveRequest',

  'listPendingDays',
  'listPendingCorrections',
  'listPendingLeave',
  'listTeamToday',
  'getUnresolved',

  'listEmployees',
  'getEmployee',
  'listEmployeeHistory',
]);

export const isKeptOffline = ({name}: {name: RouteName}) =>
  KEPT_OFFLINE.has(name);
