export * from './access';
export * from './attendance';
export * from './calendar/dates';
export * from './calendar/work-calendar';
export * from './calendar/zones';
export * from './contract/accounts';
export * from './contract/attendance';
export * from './contract/attendance-records';
export * from './contract/employee-record';
export * from './contract/employees';
export * from './contract/files';
export * from './contract/health';
export * from './contract/home';
export * from './contract/import';
export * from './contract/leave';
export * from './contract/leave-records';
export * from './contract/notifications';
export * from './contract/organisation';
export * from './contract/payslips';
export * from './contract/requests';
export * from './contract/route';
export * from './contract/routes';
export * from './employees/actions';
export * from './employees/codes';
export * from './employees/decisions';
export * from './employees/search';
export * from './employees/succession';
export * from './employees/text';
export * from './employees/workforce';
export * from './leave/days';
export * from './leave/file-names';
export * from './leave/quota';
export * from './messages/issues';
export * from './messages/message';
export * as fields from './contract/fields';
export {MEGABYTE} from './contract/fields';
export type {
  EditGuard,
  PersonRef,
  RefusalBody,
  Role,
  Schedule,
} from './contract/fields';
