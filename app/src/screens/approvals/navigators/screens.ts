import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  Approvals: {
    path: 'approvals',
    access: 'manager',
    load: () => import('../ApprovalsScreen'),
  },
  Approval: {
    path: 'approvals/:tab/:id',
    access: 'manager',
    load: () => import('../ApprovalScreen'),
  },
};
