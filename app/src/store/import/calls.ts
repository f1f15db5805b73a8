import {SHEET_MIMES, type MessageKey} from '@hrms/core';
import {coreText} from 'lib/i18n';
import {download, type Input} from 'services/api/client';
import {LONG_TIMEOUT_MS} from 'services/api/http';
import {defineWrite} from '../api/define';

export type SheetFormat = keyof typeof SHEET_MIMES;

const long = {timeoutMs: LONG_TIMEOUT_MS};

export const usePreviewImport = defineWrite('importEmployees', [], long);

export const useApplyImport = defineWrite(
  'importEmployees',
  ['Employees', 'Me', 'Home', 'Team', 'Approvals'],
  long,
);

const sheetFile = (name: MessageKey, format: SheetFormat, suffix = '') => ({
  fileName: `${coreText(name)}${suffix}.${format}`,
  mime: SHEET_MIMES[format],
});

export const downloadTemplate = (format: SheetFormat) =>
  download(
    'downloadImportTemplate',
    {query: {format}},
    sheetFile('sheet_template', format),
  );

export const downloadErrors = (
  {query, file}: Input<'downloadImportErrors'>,
  format: SheetFormat,
) =>
  download(
    'downloadImportErrors',
    {query: {...query, format}, file},
    sheetFile('sheet_errors', format),
  );

export const downloadExport = (
  filter: Input<'exportEmployees'>['query'],
  format: SheetFormat,
  today: string,
) =>
  download(
    'exportEmployees',
    {query: {...filter, format}},
    sheetFile('sheet_employees', format, `-${today}`),
  );
