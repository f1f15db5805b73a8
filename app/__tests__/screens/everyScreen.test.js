import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {i18n} from 'lib/i18n';
import {allScreens} from 'navigation/registry';
import {Modal, Text} from 'react-native';
import {
  MONDAY,
  mondayTeam,
  TUESDAY,
  turnClock,
  work,
} from '../../../server/test/support/workweek';
import {fill, openApp, press, see, useServer} from '../support/app';
import {pressBack} from '../support/back';
import {describeOn, describeOnPhones} from '../support/device/platforms';

const server = useServer();
let team, paramsByScreen, complaints;

beforeAll(async () => {
  team = await mondayTeam(server);
  const {admin, employee} = team;
  await work(server, employee, MONDAY, ['09:00', '17:00']);
  await turnClock(server, TUESDAY, '09:00');
  await admin.ok.post('/holidays', {date: '2027-05-01', name: 'May Day'});
  const type = await admin.ok.post('/leave-types', {
    name: 'Annual leave',
    yearlyQuota: 12,
  });
  const leave = await employee.ok.post('/leave-requests', {
    leaveTypeId: type.id,
    startDate: '2027-03-08',
    endDate: '2027-03-09',
    reason: 'Family visit',
  });
  const correction = await employee.ok.post('/corrections', {
    date: MONDAY,
    type: 'in',
    time: '18:00',
    reason: 'Came back',
  });
  paramsByScreen = {
    Day: {date: MONDAY},
    Employee: {id: employee.id},
    Correction: {id: correction.id},
    Approval: {tab: 'leave', id: leave.id},
    LeaveRequest: {id: leave.id},
  };
});

beforeEach(() => {
  complaints = ['warn', 'error'].map((level) => jest.spyOn(console, level));
});

afterEach(() => {
  const said = complaints.flatMap(({mock}) => mock.calls);
  complaints.forEach((spy) => spy.mockRestore());
  expect(said).toEqual([]);
});

const isText = (node) =>
  Boolean(node) && (node.type === Text || isText(node.parent));

/** A phone draws no text outside `Text`, where a browser does. */
const bareText = () =>
  screen.root
    .findAll((node) => typeof node.type === 'string' && !isText(node))
    .flatMap(({children}) => children.filter((c) => typeof c === 'string'));

const title = () => screen.getAllByRole('heading')[0].props.children;

const loaded = () =>
  waitFor(() => {
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
    expect(title()).toBeTruthy();
  });

describeOnPhones((platform) => {
  test.each(allScreens)(
    '$name draws with no warning, and Back leaves it',
    async ({name, path, access}) => {
      const signedIn = !['public', 'signed_out'].includes(access);
      const first = signedIn ? 'Home' : 'SignIn';
      const at = path.replace(/:(\w+)/g, (_, key) => paramsByScreen[name][key]);
      await openApp({server, at, ...(signedIn && {as: team.admin})});
      await loaded();
      const firstTitle = signedIn ? 'Home' : 'Sign in';
      expect(title() === firstTitle).toBe(name === first);
      for (const failure of ['common.error.crashed', 'common.loadFailed']) {
        expect(screen.queryByText(i18n.t(failure))).not.toBeOnTheScreen();
      }
      expect(bareText()).toEqual([]);

      if (platform !== 'android') return;
      expect(await pressBack()).toBe(name !== first);
      await waitFor(() => expect(title()).toBe(firstTitle));
    },
  );
});

describeOn('android', () => {
  test('Back ends a selection before it leaves the list', async () => {
    await openApp({as: team.admin, at: 'employees'});
    await press(i18n.t('employees.list.select'));
    await screen.findAllByRole('checkbox');
    await pressBack();
    await waitFor(() => expect(title()).toBe('Employees'));
    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
  });

  test('Back asks before typed text is lost, on a screen', async () => {
    await openApp({as: team.admin, at: 'employees/edit'});
    await fill({Name: 'Ada'});
    await pressBack();
    await press(i18n.t('common.unsaved.keep'));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
  });

  test('Back asks before typed text is lost, in a sheet', async () => {
    await openApp({as: team.admin, at: 'holidays'});
    await press(/Add holiday/);
    await fill({Name: 'Carnival'});
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await press(i18n.t('common.unsaved.discard'));
    await waitFor(() =>
      expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen(),
    );
  });
});

describeOn('ios', () => {
  test('an action of a menu waits until the menu is gone', async () => {
    await openApp({as: team.admin, at: 'employees'});
    await see('Eli Roth');
    await press(i18n.t('employees.list.more'));
    const action = new RegExp(i18n.t('employees.invite.waiting.action'));
    fireEvent.press(await screen.findByRole('button', {name: action}));
    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
    await see(i18n.t('employees.invite.waiting.noMail'));
  });
});
