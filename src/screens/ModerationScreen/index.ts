export {ModerationScreen} from './ModerationScreen';
