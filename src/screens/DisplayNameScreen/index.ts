export {DisplayNameScreen} from './DisplayNameScreen';
