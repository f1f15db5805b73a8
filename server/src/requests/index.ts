export * from './change';
export {type RequestKind, describeRequest, requestNames} from './kind';
export * from './pending';
export {listPendingRequests, listRequests, readRequest} from './read';
