export {editOwnRecord} from './editing/edit-own';
export {
  codeHash,
  findCodeHolder,
  linkTo,
  mintCode,
  randomCode,
  spendCode,
  voidCodes,
} from './invites/codes';
export {queueMail} from './invites/mail-queue';
export {settleDue} from './leaving/leaver-check';
export {insertFounder, markAccepted, storeUnlogged} from './records/account';
export {type RecordRow, findRecord, readEmployee} from './records/record';
export {storeChange} from './records/store';
