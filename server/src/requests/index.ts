export {
  announceRequest,
  announceToDeciders,
  cancelRequest,
  decideRequest,
  newRequest,
} from './decide';
export {type RequestKind, describeRequest, requestNames} from './kind';
export {
  decidableBy,
  decidableRequests,
  decidesForEveryone,
  pendingRequests,
} from './pending';
export {
  findRequest,
  listPendingRequests,
  listRequests,
  readRequest,
} from './read';
