import type {FileMime} from '@hrms/core';
import type {Generated} from 'kysely';
import type {Instant, Owned} from './columns';

export interface FileRow extends Owned {
  id: string;
  ownerId: string;
  mime: FileMime;
  sizeBytes: number;
  /** How many requests and payslips it is attached to. */
  uses: number;
  createdAt: Instant;
  data: Buffer;
}

export interface PayslipRow extends Owned {
  id: string;
  employeeId: string;
  /** `YYYY-MM` */
  period: string;
  fileId: string;
  uploadedAt: Instant;
  version: Generated<number>;
}

export interface FileTables {
  files: FileRow;
  uploadTotals: Owned & {ownerId: string; year: number; bytes: number};
  payslips: PayslipRow;
}
