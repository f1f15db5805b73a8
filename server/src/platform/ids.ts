import {v7} from 'uuid';

/**
 * A UUID that sorts by the time it was made, so that lists page by id alone and
 * new rows land together in an index.
 */
export const newId = (): string => v7();
