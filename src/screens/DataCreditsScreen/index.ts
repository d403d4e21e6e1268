export {DataCreditsScreen} from './DataCreditsScreen';
