export {ItemFormScreen} from './ItemFormScreen';
