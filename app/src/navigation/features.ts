export {screens as home} from 'screens/home/navigators/screens';
export {screens as account} from 'screens/account/navigators/screens';
