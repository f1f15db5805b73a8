export {screens as home} from 'screens/home/navigators/screens';
export {screens as account} from 'screens/account/navigators/screens';
export {screens as approvals} from 'screens/approvals/navigators/screens';
export {screens as employees} from 'screens/employees/navigators/screens';
export {screens as holidays} from 'screens/holidays/navigators/screens';
export {screens as leave} from 'screens/leave/navigators/screens';
export {screens as payslips} from 'screens/payslips/navigators/screens';
export {screens as profile} from 'screens/profile/navigators/screens';
