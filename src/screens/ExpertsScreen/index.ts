export {ExpertsScreen} from './ExpertsScreen';
