export {FindScreen} from './FindScreen';
