export {watchClock} from './clock-watch';
