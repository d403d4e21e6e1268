export {CoordinateListScreen} from './CoordinateListScreen';
