export {DirectionsScreen} from './DirectionsScreen';
