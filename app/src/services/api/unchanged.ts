import {coreText} from 'lib/i18n';
import {hasChanged, type PickedFile} from '../device/files';
import {ApiError} from './errors';

/** A browser reports a file that was saved again as a fault of the network, so ask first. */
export async function requireUnchanged(file: PickedFile | undefined) {
  if (!file || !(await hasChanged(file))) return;
  const code = 'file_changed';
  const sentence = coreText(code);
  throw new ApiError(422, {code, message: sentence, fields: {file: sentence}});
}
