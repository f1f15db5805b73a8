import type {Store} from '../store';

export async function changeSignIns(_store: Store) {}
