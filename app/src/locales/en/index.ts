export {account} from './account';
export {common} from './common';
export {workplace} from './workplace';
