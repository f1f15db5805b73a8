import type {Store} from '../store';

export async function changeFiles(_store: Store) {}
