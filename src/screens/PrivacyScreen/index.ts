export {PrivacyScreen} from './PrivacyScreen';
