import type {Access} from '@hrms/core';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';
import {useNavigation} from '@react-navigation/native';
import type {ComponentType} from 'react';

/** Someone else's records, for their manager or an admin. Left out, one's own. */
type Whose = {employeeId?: string};

/** The item whose detail stands beside the list at desk width. */
type Selection = {selected?: string};

export type ApprovalTab = 'attendance' | 'leave' | 'corrections';

/** The search and filters of the employee list. */
type EmployeeView = Partial<
  Record<'q' | 'status' | 'role' | 'managerId' | 'department', string>
>;

type FromLink = {server?: string; code?: string};

/** Every screen and its parameters. They are all text, since they live in the address. */
export type ScreenParams = {
  Server: undefined;
  SignIn: undefined;
  CreateOrganisation: FromLink | undefined;
  AcceptInvite: FromLink | undefined;
  ForgotPassword: undefined;
  ResetPassword: FromLink | undefined;

  Home: undefined;
  More: undefined;

  History: (Whose & Selection & {month?: string}) | undefined;
  Day: Whose & {date: string};
  Corrections: (Whose & Selection) | undefined;
  NewCorrection: (Whose & {date?: string; type?: 'in' | 'out'}) | undefined;
  Correction: {id: string};
  Approvals: (Selection & {tab?: ApprovalTab}) | undefined;
  Approval: {tab: ApprovalTab; id: string};
  TeamToday: Selection | undefined;
  Inbox: undefined;
  Timesheet: undefined;
  Settings: undefined;

  Leave: (Whose & Selection) | undefined;
  LeaveRequest: {id: string};
  ApplyLeave: Whose | undefined;
  LeaveTypes: undefined;
  Holidays: undefined;
  Payslips: Whose | undefined;
  PayslipUpload: Whose | undefined;
  Profile: undefined;

  Employees: (Selection & EmployeeView) | undefined;
  Employee: {id: string};
  EmployeeForm: {id?: string} | undefined;

  EmployeeImport: undefined;
};

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = StackScreenProps<
  ScreenParams,
  Name
>;

/** What a feature's `navigators/screens.ts` exports. */
export type ScreenTable = {
  [Name in ScreenName]?: {
    /** Its address under `/app/`. Other parameters go into the query string. */
    path: string;
    /** `signed_in` unless given. */
    access?: Access | 'signed_out';
    load: () => Promise<{default: ComponentType<ScreenProps<Name>>}>;
  };
};

export const useAppNavigation = () =>
  useNavigation<StackNavigationProp<ScreenParams>>();
