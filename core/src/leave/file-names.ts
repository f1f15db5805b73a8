import type {FileMime} from '../contract/files';
import {type Language, message} from '../messages/message';

const EXTENSIONS: Record<FileMime, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

/** A year and a month from 1 to 12, as `YYYY-MM`. */
export const periodOf = ({year, month}: {year: number; month: number}) =>
  `${year}-${String(month).padStart(2, '0')}`;

export const payslipFileName = (language: Language, period: string) =>
  `${message(language, 'payslip_file')}-${period}.pdf`;

export const attachmentFileName = (
  language: Language,
  startDate: string,
  mime: FileMime,
) => `${message(language, 'attachment_file')}-${startDate}.${EXTENSIONS[mime]}`;
