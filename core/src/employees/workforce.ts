import type {EmployeeStatus} from '../contract/employee-record';
import type {Role} from '../contract/fields';
import type {MessageKey, MessageParams} from '../messages/message';

export const MAX_MANAGERS_ABOVE = 100;

/** The part of a record that decides its place in the organisation. */
export interface Member {
  id: string;
  name: string;
  email: string;
  role: Role;
  status: EmployeeStatus;
  managerId: string | null;
  joinDate: string;
  lastDay: string | null;
}

/** What the rules ask about the others: from a few queries, or from a map of everyone. */
export interface Workforce {
  find(id: string): Member | undefined;
  /** Reports who are not deactivated. */
  hasReports(id: string): boolean;
  hasLastingAdminBesides(id: string): boolean;
}

/** Why a rule says no, and the input that the reason belongs beside. */
export interface Objection {
  code: MessageKey;
  field?: string;
  params?: MessageParams;
}

/** An admin who has accepted their invite and has no last day (E5). */
export const isLastingAdmin = ({role, status, lastDay}: Member) =>
  role === 'admin' && status === 'active' && lastDay === null;

/** The managers above someone, nearest first. It ends on a loop too. */
export function managersAbove<Found extends Member>(
  workforce: {find(id: string): Found | undefined},
  {managerId}: Pick<Member, 'managerId'>,
) {
  const chain: Found[] = [];
  while (managerId !== null && chain.length <= MAX_MANAGERS_ABOVE) {
    const manager = workforce.find(managerId);
    if (!manager || chain.includes(manager)) break;
    chain.push(manager);
    managerId = manager.managerId;
  }
  return chain;
}

/** A view of everyone, for work on many records at once. */
export function workforceOf(members: Iterable<Member>): Workforce {
  const byId = new Map<string, Member>();
  for (const member of members) byId.set(member.id, member);
  const current = [...byId.values()].filter(
    ({status}) => status !== 'inactive',
  );
  const managing = new Set(current.map(({managerId}) => managerId));
  const admins = current.filter(isLastingAdmin);
  return {
    find: (id) => byId.get(id),
    hasReports: (id) => managing.has(id),
    hasLastingAdminBesides: (id) => admins.some((admin) => admin.id !== id),
  };
}
