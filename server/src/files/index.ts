export {
  attachFile,
  claimFile,
  detachFile,
  mimeOf,
  readFile,
  sweepUploads,
} from './store';
