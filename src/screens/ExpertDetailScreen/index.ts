export {ExpertDetailScreen} from './ExpertDetailScreen';
