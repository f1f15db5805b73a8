import * as z from 'zod';
import {MEGABYTE, id} from './fields';
import type {RouteTable} from './route';

export const MAX_FILE_BYTES = 5 * MEGABYTE;

export const fileMime = z.enum(['application/pdf', 'image/jpeg', 'image/png']);
export type FileMime = z.infer<typeof fileMime>;

export const SHEET_MIMES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const fileRoutes = {
  uploadFile: {
    method: 'POST',
    path: '/files',
    summary: 'Store a PDF, JPEG or PNG, to be attached within a day',
    access: 'signed_in',
    upload: MAX_FILE_BYTES,
    reply: z.object({id, mime: fileMime, sizeBytes: z.int()}),
    status: 201,
  },
} as const satisfies RouteTable;
