import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {safeFileName} from './fileNames';
import {newId} from './id';
import type {Download, DownloadResult} from './types';
import {within} from './within';

const {fs} = BlobUtil;

/**
 * In the cache, a download and a picked file each lie in a folder named by a
 * UUID, and Android's photo picker leaves copies under its own prefix.
 */
const USERS_FILE = /^([0-9a-f-]{36}$|rn_image_picker_lib_temp_)/i;

const fileUrl = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

function start({url, headers, upload}: Download, path: string) {
  const client = BlobUtil.config({path});
  if (!upload) return client.fetch('GET', url, headers);
  // The library opens a plain path, where a picker gives an escaped address.
  const source = decodeURIComponent(
    String(upload.content).replace('file://', ''),
  );
  return client.fetch(
    'POST',
    url,
    {...headers, 'Content-Type': 'multipart/form-data'},
    [
      {
        name: 'file',
        filename: 'file',
        type: upload.mime,
        data: BlobUtil.wrap(source),
      },
    ],
  );
}

/** The library writes whatever the server answers to `path`, a refusal too. */
async function save(download: Download, path: string): Promise<DownloadResult> {
  const task = start(download, path);
  try {
    // On Android, the library's own timeout does not cover a stalled reply.
    const response = await within(download.timeoutMs, task);
    const {status} = response.info();
    if (status === 200) {
      return {outcome: 'delivered'};
    }
    const body: unknown = await response.json().catch(() => null);
    return {outcome: 'refused', status, body};
  } catch (error) {
    console.warn(error);
    void task.cancel();
    return {outcome: 'unreachable'};
  }
}

/** Fetches a file and opens the share or save sheet with it. */
export async function downloadAndShare(
  download: Download,
): Promise<DownloadResult> {
  const folder = `${fs.dirs.CacheDir}/${newId()}`;
  const path = `${folder}/${safeFileName(download.fileName)}`;
  await fs.mkdir(folder);
  const result = await save(download, path);
  if (result.outcome === 'delivered') {
    // The file stays, as the chosen app may read it after the sheet has closed.
    await Share.open({
      url: fileUrl(path),
      type: download.mime,
      failOnCancel: false,
    });
  } else {
    await fs.unlink(folder);
  }
  return result;
}

/** Never rejects. Nothing downloaded or picked may outlast a sign-out (A7). */
export async function wipeDownloads(): Promise<void> {
  const names = await fs.ls(fs.dirs.CacheDir).catch(console.warn);
  await Promise.all(
    (names ?? [])
      .filter((name) => USERS_FILE.test(name))
      .map((name) =>
        fs.unlink(`${fs.dirs.CacheDir}/${name}`).catch(console.warn),
      ),
  );
}
