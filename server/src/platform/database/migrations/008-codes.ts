import type {Store} from '../store';

export async function changeCodes(_store: Store) {}
