import type {Store} from '../store';

export async function createSearchIndex(_store: Store) {}
