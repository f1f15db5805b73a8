/** What holds a row of a `LongList`. */
export {View as ListCell} from 'react-native';
