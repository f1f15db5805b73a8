import type {ApprovalTab} from 'navigation/routes';
import {usePendingDays} from 'store/attendance';
import {usePendingCorrections} from 'store/corrections';
import {usePendingLeave} from 'store/leave';
import {useHome} from 'store/session/hooks';

/** How much waits in each tab: all that Home counts, or only one manager's reports. */
export function useTabCounts(
  managerId: string | undefined,
): Partial<Record<ApprovalTab, number>> | undefined {
  const all = useHome().data?.approvals;
  const input = managerId ? {query: {managerId, limit: 1}} : null;
  const team = {
    attendance: usePendingDays(input).data?.total,
    leave: usePendingLeave(input).data?.total,
    corrections: usePendingCorrections(input).data?.total,
  };
  return managerId ? team : all;
}
