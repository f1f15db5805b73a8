export {hashNewPassword} from './passwords';
export {asksForSetupCode, issueSetupLink} from './setup-codes';
export {NEWEST_SIGN_IN, startSignIn} from './sign-ins';
export {signupState} from './sign-up';
export {sweepExpired} from './sweep';
