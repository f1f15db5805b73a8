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

export interface Page {
  items: unknown[];
  nextCursor?: string | null;
}

const baseQuery: BaseQueryFn<Reading, unknown, ApiError> = ({name, input}) =>
  request(name, input as Input<RouteName>).then(
    (data) => ({data}),
    (thrown: unknown) => ({error: asApiError(thrown)}),
  );

/** Two endpoints serve every route of the contract; `define.ts` gives them their types. */
export const api = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  // What is off screen lives on in the device's cache, which has a size limit.
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    read: build.query<unknown, Reading>({query: (reading) => reading}),
    list: build.infiniteQuery<Page, Reading, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
      },
      query: ({queryArg: {name, input}, pageParam}) => ({
        name,
        input: {...input, query: {...input.query, cursor: pageParam}},
      }),
    }),
  }),
});
