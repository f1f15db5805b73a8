export {downloadAndShare, wipeDownloads} from './downloads';
export {PickError} from './PickError';
export {
  appendFile,
  hasChanged,
  pickPdf,
  pickPhoto,
  pickSpreadsheet,
} from './pickers';
export type {Download, DownloadResult, PickedFile} from './types';
