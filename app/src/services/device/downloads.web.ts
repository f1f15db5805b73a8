import {safeFileName} from './fileNames';
import {appendFile} from './pickers';
import type {Download, DownloadResult} from './types';

/** Long enough for a browser that first asks where to save. */
const KEEP_MS = 60_000;

const heldFiles = new Set<string>();

function release(address: string) {
  URL.revokeObjectURL(address);
  heldFiles.delete(address);
}

function handToBrowser(bytes: Blob, {fileName, mime}: Download) {
  const address = URL.createObjectURL(new Blob([bytes], {type: mime}));
  heldFiles.add(address);
  setTimeout(() => release(address), KEEP_MS);
  const link = document.createElement('a');
  link.href = address;
  link.download = safeFileName(fileName);
  link.click();
}

function posting({upload}: Download) {
  if (!upload) return {};
  const body = new FormData();
  appendFile(body, 'file', upload);
  return {method: 'POST', body};
}

export async function downloadAndShare(
  download: Download,
): Promise<DownloadResult> {
  try {
    const response = await fetch(download.url, {
      ...posting(download),
      headers: download.headers,
      cache: 'no-store',
      signal: AbortSignal.timeout(download.timeoutMs),
    });
    if (response.status !== 200) {
      const body: unknown = await response.json().catch(() => null);
      return {outcome: 'refused', status: response.status, body};
    }
    handToBrowser(await response.blob(), download);
    return {outcome: 'delivered'};
  } catch (error) {
    console.warn(error);
    return {outcome: 'unreachable'};
  }
}

/** Drops the page's own copies. What the browser has saved is the user's. */
export async function wipeDownloads(): Promise<void> {
  heldFiles.forEach(release);
}
