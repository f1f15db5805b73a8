export {unreadNotices} from './inbox';
export {type Notice, notify, retractNotices} from './notify';
