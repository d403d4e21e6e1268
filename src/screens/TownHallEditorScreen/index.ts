export {TownHallEditorScreen} from './TownHallEditorScreen';
