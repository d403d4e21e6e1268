export {ChangeEmailScreen} from './ChangeEmailScreen';
