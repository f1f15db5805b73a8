export {insertOrganisation} from './create';
export {clearDue, dueBy, isDue} from './due';
export {geofenceOf} from './offices';
