export {ItemDetailScreen} from './ItemDetailScreen';
