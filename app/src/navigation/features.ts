export {screens as home} from 'screens/home/navigators/screens';
export {screens as account} from 'screens/account/navigators/screens';
export {screens as approvals} from 'screens/approvals/navigators/screens';
export {screens as employees} from 'screens/employees/navigators/screens';
