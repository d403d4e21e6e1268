export {MyItemsScreen} from './MyItemsScreen';
