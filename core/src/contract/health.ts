import * as z from 'zod';
import type {RouteTable} from './route';

export const healthRoutes = {
  getServer: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the server and its database are ready',
    access: 'public',
    reply: z.object({
      product: z.literal('hrms'),
      signupOpen: z.boolean(),
      empty: z.boolean().describe('No organisation has been created yet'),
      mailEnabled: z.boolean(),
      // These are optional, since the app also connects to older servers.
      setupCodeNeeded: z
        .boolean()
        .optional()
        .describe(
          'Creating the first organisation needs the code that the server printed',
        ),
      warnings: z
        .array(z.string())
        .optional()
        .describe('For the operator: `clock_behind`, `mail_paused`'),
    }),
  },
} as const satisfies RouteTable;
