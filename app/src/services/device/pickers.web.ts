import {safeFileName, withExtension} from './fileNames';
import {PHOTO_MAX_SIDE, PHOTO_QUALITY} from './photoSize';
import {PickError} from './PickError';
import type {PhotoSource, PickedFile} from './types';

function chooseFile(accept: string, capture?: string): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.hidden = true;
  if (capture) {
    input.setAttribute('capture', capture);
  }
  // Safari sends no event from an input that is outside the page.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

const toPicked = (name: string, content: Blob): PickedFile => ({
  name,
  mime: content.type || 'application/octet-stream',
  sizeBytes: content.size,
  content,
});

async function pickDocument(accept: string): Promise<PickedFile | null> {
  const file = await chooseFile(accept);
  return file && toPicked(file.name, file);
}

export const pickPdf = () => pickDocument('.pdf,application/pdf');

export const pickSpreadsheet = () => pickDocument('.csv,.tsv,.txt,.xlsx');

async function toScaledJpeg(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PHOTO_MAX_SIDE / Math.max(image.width, image.height),
  );
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The browser cannot draw');
  }
  // JPEG has no transparency, and would show a scan's clear background black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: PHOTO_QUALITY});
}

export async function pickPhoto(
  source: PhotoSource,
): Promise<PickedFile | null> {
  // With these two types named, an iPhone hands over its HEIC photos as JPEG.
  const file = await chooseFile(
    'image/jpeg,image/png',
    source === 'camera' ? 'environment' : undefined,
  );
  try {
    return (
      file &&
      toPicked(withExtension(file.name, 'jpg'), await toScaledJpeg(file))
    );
  } catch (error) {
    console.warn(error);
    throw new PickError('unreadable');
  }
}

export function appendFile(form: FormData, field: string, file: PickedFile) {
  const bytes = new Blob([file.content], {type: file.mime});
  form.append(field, bytes, safeFileName(file.name));
}

/** A browser refuses to read a file that was saved again, moved or deleted since it was picked. */
export const hasChanged = ({content}: PickedFile) =>
  new Blob([content])
    .slice(0, 1)
    .arrayBuffer()
    .then(
      () => false,
      () => true,
    );
