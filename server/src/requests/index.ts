export {
  type RequestKind,
  announceToDeciders,
  cancelRequest,
  decideRequest,
  notifyDeciders,
  requireDecider,
} from './decide';
export {decidableBy, describeRequest, requestNames} from './describe';
export {pageOfRequests} from './page';
