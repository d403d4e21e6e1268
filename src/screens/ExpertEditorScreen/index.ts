export {ExpertEditorScreen} from './ExpertEditorScreen';
