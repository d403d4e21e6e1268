export {ConfirmEmailScreen} from './ConfirmEmailScreen';
