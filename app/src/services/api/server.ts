import {storedValue} from '../storage';

const stored = storedValue<string>('server');
let address: string | null = null;

/** A phone asks for its organisation's server; the web app knows its own. */
export const canChooseServer: boolean = true;

export const serverAddress = () => address;

export async function loadServerAddress() {
  address = await stored.read();
}

export async function chooseServer(origin: string) {
  address = origin;
  await stored.write(origin);
}
