import type {MessageKey, Objection} from '@hrms/core';
import {Refusal} from './refusal';

/** These say that the record is in another state than the caller thought. */
const STATUS: Partial<Record<MessageKey, Refusal['status']>> = {
  already_active: 409,
  not_yet_active: 409,
  record_deactivated: 409,
  already_deactivated: 409,
  not_leaving: 409,
  admin_access_protected: 403,
  admin_email_protected: 403,
};

export function refuse(objection: Objection | undefined) {
  if (!objection) return;
  const {code, ...details} = objection;
  throw new Refusal(STATUS[code] ?? 422, code, details);
}
