import {accountRows} from './rows/account.js';
import {employeeRows} from './rows/employees.js';
import {fileRows} from './rows/files.js';
import {requestRows} from './rows/requests.js';
import {settingRows} from './rows/settings.js';

/**
 * One row for each way in which the app writes. `world` is an admin, a manager and
 * their report `employee` on Monday 1 March 2027, with whatever `given` adds.
 *
 * - `route`, `form`: the route that it calls, and the source file of its `useForm`.
 * - `as`, `at`, `open`, `type`: who goes where, the steps to the form, and what they type.
 * - `press`: the buttons that send it. `send` stands in where that is no button.
 * - `read`, `stored`, `told`: what the server then holds, and what the screen shows.
 * - `again`: what is said first, where a lost reply needs a second press.
 * - `meanwhile`: someone else's `change`, with its own `stored` and `told`, and with
 *   `merged` for after "Save my changes". What was typed stays, unless the form `closes`.
 *   Or a sentence that says why nothing can change.
 */
export const ROWS = [
  ...accountRows,
  ...employeeRows,
  ...settingRows,
  ...requestRows,
  ...fileRows,
];

export const FORMS_LEFT_OUT = {
  'components/sheets/OfficeSheet.tsx':
    'It only fills a field of "Create organisation".',
  'screens/account/ServerScreen.tsx': 'It only reads, and only on a phone.',
};

const ONLY_READS = 'It stores nothing.';
const IN_THE_BACKGROUND = 'The app sends it by itself, and says nothing of it.';

export const ROUTES_LEFT_OUT = {
  describeCode: ONLY_READS,
  downloadImportErrors: ONLY_READS,
  previewCorrection: ONLY_READS,
  previewDeactivation: ONLY_READS,
  previewLeave: ONLY_READS,
  addDevice: IN_THE_BACKGROUND,
  logout: IN_THE_BACKGROUND,
  refresh: IN_THE_BACKGROUND,
};
