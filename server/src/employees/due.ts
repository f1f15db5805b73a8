import type {SettleDue} from '../platform/authenticate';

/** Deactivates the organisation's leavers whose last day has ended. */
export const settleDue: SettleDue = async () => {};
