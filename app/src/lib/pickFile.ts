import {MEGABYTE} from '@hrms/core';
import {PickError, type PickedFile} from 'services/device/files';
import {coreText, i18n} from './i18n';

/** Opens a picker, and gives the file or the reason why it can't be used. After a cancel, neither. */
export async function pickFile(
  pick: () => Promise<PickedFile | null>,
  megabytes: number,
): Promise<{file?: PickedFile | null; problem?: string}> {
  try {
    const file = await pick();
    if ((file?.sizeBytes ?? 0) <= megabytes * MEGABYTE) return {file};
    return {problem: coreText('file_too_large', {megabytes})};
  } catch (error) {
    if (!(error instanceof PickError)) throw error;
    return {problem: i18n.t(`files.${error.problem}`)};
  }
}
