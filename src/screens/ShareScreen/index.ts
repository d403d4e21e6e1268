export {ShareScreen} from './ShareScreen';
