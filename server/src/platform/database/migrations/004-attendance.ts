import type {Store} from '../store';

export async function createAttendance(_store: Store) {}
