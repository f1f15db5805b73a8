import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {i18n} from 'lib/i18n';
import {Dimensions, Linking} from 'react-native';
import {createLocalChannel} from 'services/push/localChannel';
import {spawnServer} from '../../../server/test/support/child.cjs';
import {createClient} from '../../../server/test/support/client';
import {PASSWORD} from '../../../server/test/support/company';
import App from '../../src/App';

configure({asyncUtilTimeout: Number(process.env.WAIT_MS ?? 30_000)});

const phone = {width: 390, height: 844, scale: 3, fontScale: 1};
Dimensions.set({window: phone, screen: phone});

beforeEach(async () => {
  // Replies come from a real server whenever they do, so no `act` can wrap them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

// A frame that is still due when the file ends would find Jest gone.
afterAll(() => new Promise(globalThis.requestAnimationFrame));

/** The in-memory fake for the tests of one file: `{url, setClock, setDelay}`. */
export function useServer(env) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await spawnServer(env)));
  beforeEach(() => server.markClock());
  afterEach(async () => {
    await server.setDelay(0);
    await server.restoreClock();
  });
  afterAll(() => server.stop());
  return server;
}

const store = (name, value) =>
  AsyncStorage.setItem(`hrms.${name}`, JSON.stringify(value));

async function storeSignIn({url, employee: {email, orgId}}) {
  const {accessToken, refreshToken, employee} = await createClient(url).ok.post(
    '/auth/login',
    {email, orgId, password: PASSWORD},
  );
  await store('tokens', {employeeId: employee.id, accessToken, refreshToken});
  await store('memory', {account: {me: employee}, cache: []});
}

/**
 * Starts the whole app on whatever the phone's storage holds; called again, it is a restart.
 * `as` is a client from `company.js`, and `at` an address such as `holidays`.
 * Gives `push`, which delivers a message through the local channel.
 */
export async function openApp({as, server = as, at} = {}) {
  if (!screen.isDetached) screen.unmount();
  if (server) await store('server', server.url);
  if (as) await storeSignIn(as);
  Linking.getInitialURL.mockResolvedValue(
    at === undefined ? null : `hrms://${at}`,
  );
  const channel = createLocalChannel();
  render(<App push={channel} />);
  await screen.findAllByRole('heading');
  return {push: (message) => act(async () => channel.emit(message))};
}

export const see = (words) => screen.findAllByText(words);

/** Presses a button, or the control with another role, such as a menu `link`. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));
}

/** Types into fields, given by their labels. */
export async function fill(values) {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}
