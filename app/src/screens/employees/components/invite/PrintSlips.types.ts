import type {IssuedInvite} from '@hrms/core';
import type {Invitee} from './useInviting';

export type Slip = IssuedInvite & Invitee;

export interface PrintSlipsProps {
  slips: Slip[];
}
