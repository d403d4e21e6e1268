export {MeasureParcelScreen} from './MeasureParcelScreen';
