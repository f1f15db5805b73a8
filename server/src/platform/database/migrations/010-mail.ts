import type {Store} from '../store';

export async function changeMail(_store: Store) {}
