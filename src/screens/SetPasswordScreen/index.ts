export {SetPasswordScreen} from './SetPasswordScreen';
