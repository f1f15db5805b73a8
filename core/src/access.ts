import type {Role} from './contract/fields';
import type {Access} from './contract/route';

/** Who acts. */
export interface Actor {
  id: string;
  role: Role;
}

/** Whom it is done to, who need not be the actor. */
export interface Subject {
  id: string;
  managerId: string | null;
  /** Where it is done to a request of theirs: who sent that. */
  requestedBy?: string | undefined;
}

type Rule = (actor: Actor, subject: Subject) => boolean;

/** Whether a role is enough for a route, before any record is looked at. */
export const hasAccess = (role: Role, access: Access) =>
  (access !== 'admin' && access !== 'manager') ||
  role === 'admin' ||
  role === access;

/** Whom each role oversees (E13). */
export const REACH = {
  admin: 'everyone',
  manager: 'reports',
  employee: 'nobody',
} as const;

const overseer: Rule = (actor, {managerId}) =>
  REACH[actor.role] === 'everyone' ||
  (REACH[actor.role] === 'reports' && managerId === actor.id);

const self: Rule = (actor, {id}) => actor.id === id;
const admin: Rule = ({role}) => role === 'admin';

const either =
  (first: Rule, second: Rule): Rule =>
  (actor, subject) =>
    first(actor, subject) || second(actor, subject);

/** Nobody approves their own hours or leave, not even an admin (R1). */
const decider: Rule = (actor, subject) =>
  overseer(actor, subject) && !self(actor, subject);

/** An admin may take back only what they sent for someone. */
const sender: Rule = (actor, subject) =>
  admin(actor, subject) && subject.requestedBy === actor.id;

const POLICY = {
  'employee.read': either(self, overseer),
  'employee.readAddress': either(self, admin),
  'employee.editContact': self,
  'employee.manage': admin,
  'day.read': either(self, overseer),
  'day.punch': self,
  'day.decide': decider,
  'balance.read': either(self, overseer),
  'request.read': either(self, overseer),
  'request.make': either(self, admin),
  'request.decide': decider,
  'request.cancel': either(self, sender),
  // Pay is kept from a manager (F2).
  'payslip.read': either(self, admin),
  'payslip.manage': admin,
} satisfies Record<string, Rule>;

export type Action = keyof typeof POLICY;

/** Whether this actor may do this to this subject. Its state is the use case's to check. */
export const may = (actor: Actor, action: Action, subject: Subject) =>
  POLICY[action](actor, subject);

/** The reason to give someone who may not. */
export const refusalOf = (actor: Actor, action: Action, subject: Subject) =>
  POLICY[action] === decider && self(actor, subject)
    ? 'own_request'
    : 'forbidden';
