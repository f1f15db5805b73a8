/** What the phone modules and their browser twins have in common. */

export type Fix = {
  lat: number;
  lng: number;
  accuracyM: number;
  mocked: boolean;
};

/**
 * `denied` can be asked again, `blocked` only changes in the settings, `off`
 * is the device's own switch, and `timeout` is any other lack of a fix.
 */
export type NoFixReason = 'denied' | 'blocked' | 'off' | 'timeout';

export type LocationReading =
  {fix: Fix; reason: null} | {fix: null; reason: NoFixReason};

export type PickedFile = {
  name: string;
  mime: string;
  /** Null where the file's provider does not tell. */
  sizeBytes: number | null;
  /** A `file://` address on a phone, and the bytes in a browser. */
  content: string | Blob;
};

export type PhotoSource = 'library' | 'camera';

export type Download = {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mime: string;
  timeoutMs: number;
  /** Posted as the multipart `file`, where the download is made from it. */
  upload?: PickedFile;
};

export type DownloadResult =
  | {outcome: 'delivered'}
  /** `body` is the server's JSON, or null where it sent something else. */
  | {outcome: 'refused'; status: number; body: unknown}
  | {outcome: 'unreachable'};

/** A browser without a share sheet copies the text instead. */
export type ShareResult = 'shared' | 'copied' | 'cancelled';
