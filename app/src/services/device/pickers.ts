import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {safeFileName} from './fileNames';
import {PHOTO_MAX_SIDE, PHOTO_QUALITY} from './photoSize';
import {PickError} from './PickError';
import type {PhotoSource, PickedFile} from './types';

/** The second is a double tap, whose first tap already opened the picker. */
const NOTHING_PICKED: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

/**
 * A picker only lends its file: iOS clears it away, and a `content://` address
 * may be a stream from a cloud drive. A form needs it until it has been sent.
 */
async function keep(uri: string, name: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: safeFileName(name)}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new PickError('unreadable');
  }
  return copy.localUri;
}

async function pickDocument(type: string[]): Promise<PickedFile | null> {
  try {
    const [document] = await pick({type});
    const name = document.name ?? 'file';
    return {
      name,
      mime: document.type ?? 'application/octet-stream',
      sizeBytes: document.size,
      content: await keep(document.uri, name),
    };
  } catch (error) {
    if (isErrorWithCode(error) && NOTHING_PICKED.includes(error.code)) {
      return null;
    }
    throw new PickError('unreadable');
  }
}

export const pickPdf = () => pickDocument([types.pdf]);

// Mail and drive apps also label a CSV file as plain text or as old Excel.
export const pickSpreadsheet = () =>
  pickDocument([types.csv, types.xlsx, types.xls, types.plainText].flat());

export async function pickPhoto(
  source: PhotoSource,
): Promise<PickedFile | null> {
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const {didCancel, errorCode, assets} = await launch({
    mediaType: 'photo',
    maxWidth: PHOTO_MAX_SIDE,
    maxHeight: PHOTO_MAX_SIDE,
    // Any quality under 1 has the library encode again, HEIC as JPEG.
    quality: PHOTO_QUALITY,
  });
  if (didCancel) {
    return null;
  }
  const photo = assets?.[0];
  if (!photo?.uri) {
    throw new PickError(
      errorCode === 'camera_unavailable' ? 'noCamera' : 'unreadable',
    );
  }
  // Only a PNG stays what it was, whatever type Android reports for the rest.
  const isPng = photo.type === 'image/png';
  const name = isPng ? 'photo.png' : 'photo.jpg';
  return {
    name,
    mime: isPng ? 'image/png' : 'image/jpeg',
    sizeBytes: photo.fileSize ?? null,
    content: await keep(photo.uri, name),
  };
}

export function appendFile(form: FormData, field: string, file: PickedFile) {
  // React Native's FormData streams a file from its address; the DOM's types
  // know only of blobs.
  const part = {
    uri: file.content,
    name: safeFileName(file.name),
    type: file.mime,
  };
  form.append(field, part as unknown as Blob);
}

/** A phone keeps a copy of its own, which nothing else writes to. */
export const hasChanged = async (_file: PickedFile) => false;
