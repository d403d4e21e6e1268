export {MeasurePointScreen} from './MeasurePointScreen';
