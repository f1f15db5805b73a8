export {account} from './account';
export {common} from './common';
export {workplace} from './workplace';
export {files} from './files';
export {holidays} from './holidays';
export {leave} from './leave';
export {payslips} from './payslips';
export {profile} from './profile';
