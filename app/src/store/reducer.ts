import {combineSlices} from '@reduxjs/toolkit';
import {api} from './api/api';
import {cacheSlice} from './cache/slice';
import {refreshSlice} from './refresh/slice';
import {sessionSlice} from './session/slice';

export const reducer = combineSlices(
  api,
  cacheSlice,
  refreshSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof reducer>;
