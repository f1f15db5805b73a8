import type {RootState} from '../reducer';

/** The last reply of Home, from the server or from the device. */
export const selectKeptHome = ({cache}: RootState) =>
  cache.find(({name}) => name === 'getHome');
