import type {RouteName} from '@hrms/core';
import type {BaseQueryFn} from '@reduxjs/toolkit/query';
import {createApi} from '@reduxjs/toolkit/query/react';
import {request, type Input} from 'services/api/client';
import {asApiError, type ApiError} from 'services/api/errors';
import type {Call} from 'services/api/http';

export interface Reading {
  name: RouteName;
  input: Call;
}

export function isSearch(reading: Reading | null) {
  const {q}: {q?: string} = {...reading?.input.query};
  return Boolean(q);
}

export const read = ({name, input}: Reading): Promise<unknown> =>
  request(name, input as Input<RouteName>);

const baseQuery: BaseQueryFn<Reading, unknown, ApiError> = (reading) =>
  read(reading).then(
    (data) => ({data}),
    (thrown: unknown) => ({error: asApiError(thrown)}),
  );

/** One endpoint serves every route of the contract; `define.ts` gives it their types. */
export const api = createApi({
  baseQuery,
  // What is off screen lives on in the device's cache, which has a size limit.
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    read: build.query<unknown, Reading>({query: (reading) => reading}),
  }),
});
