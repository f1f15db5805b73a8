import type {healthRoutes} from '@hrms/core';
import {asksForSetupCode, signupState} from '../accounts';
import type {Handlers} from '../platform/http/handlers';
import {Refusal} from '../platform/refusal';

interface Vitals {
  isWhole(): boolean;
  warnings(): string[];
}

/** A warning leaves the status at 200, or a proxy would drop a node that works. */
export const healthHandlers = (
  vitals: Vitals,
): Handlers<typeof healthRoutes> => ({
  async getServer({services}) {
    if (!vitals.isWhole()) throw new Refusal(503, 'unavailable');
    const signup = await signupState(services.database.reader, services.signup);
    return {
      product: 'hrms',
      ...signup,
      setupCodeNeeded: signup.empty && asksForSetupCode(services),
      mailEnabled: services.mailEnabled,
      warnings: vitals.warnings(),
    };
  },
});
