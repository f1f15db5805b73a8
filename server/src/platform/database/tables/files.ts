import type {FileMime} from '@hrms/core';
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
}

export interface FileTables {
  files: FileRow;
  payslips: PayslipRow;
}
