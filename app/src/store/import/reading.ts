import {
  JOINED_FIELDS,
  dateExample,
  importLayout,
  importReport,
  type ColumnUse,
  type DateExample,
  type ImportLayout,
  type ImportReport,
  type ReadingOptions,
} from '@hrms/core';
import {pickBy} from 'es-toolkit';
import type {ApiError} from 'services/api/errors';

/** What the server made of a file: its layout, and a report or what it lacks for one. */
export interface Reading {
  layout: ImportLayout;
  report?: ImportReport;
  dateQuestion?: DateExample;
}

export const readingOf = (report: ImportReport): Reading => ({
  layout: report,
  report,
});

/** Some refusals only ask for a choice, and bring what it takes to make it. */
export function readingIn({body}: ApiError): Reading | undefined {
  const report = importReport.safeParse(body).data;
  if (report) return readingOf(report);
  const layout = importLayout.safeParse(body.layout).data;
  const dateQuestion = dateExample.safeParse(body.example).data;
  return layout && {layout, dateQuestion};
}

export const queryOf = ({columns, ...options}: ReadingOptions) => ({
  ...options,
  columns: columns && JSON.stringify(columns),
});

export const columnsWith = (layout: ImportLayout, {columns}: ReadingOptions) =>
  layout.columns.map((column) => {
    const chosen = new Map(Object.entries(columns ?? {})).get(column.header);
    return {...column, use: chosen ?? column.use};
  });

export const stillIn = (
  layout: ImportLayout,
  choices: ReadingOptions['columns'] = {},
) =>
  pickBy(choices, (_, header) =>
    layout.columns.some((column) => column.header === header),
  ) as Record<string, ColumnUse>;

/** Gives a column a use, and takes that use from any column that had it. */
export function withUse(
  layout: ImportLayout,
  options: ReadingOptions,
  {header, use}: {header: string; use: ColumnUse},
): ReadingOptions {
  const displaced = columnsWith(layout, options)
    .filter((other) => other.use === use && use !== 'ignore')
    .filter(() => !JOINED_FIELDS.includes(use))
    .map((other) => [other.header, 'ignore'] as const);
  return {
    ...options,
    // Another column of dates may have another order.
    dateOrder: undefined,
    columns: {
      ...options.columns,
      ...Object.fromEntries(displaced),
      [header]: use,
    },
  };
}
