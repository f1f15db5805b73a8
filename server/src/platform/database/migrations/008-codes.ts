import type {Store} from '../store';
import {createTable} from './define';

export async function changeCodes(store: Store) {
  await createTable(store, 'setupCodes', {
    columns: {hash: 'text'},
    key: ['hash'],
  });
}
