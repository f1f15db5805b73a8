// Apart from `index.ts`, so that no route thread loads the mail library.
export {sweepCodes} from './invites/codes';
export {createMailer} from './invites/mailer';
