import type {Store} from '../store';

export async function addVersions(_store: Store) {}
