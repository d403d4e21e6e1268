export {SubmitScreen} from './SubmitScreen';
