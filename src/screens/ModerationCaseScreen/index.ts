export {ModerationCaseScreen} from './ModerationCaseScreen';
