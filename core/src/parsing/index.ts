export {hasStereo70Magnitude, type ValuePair} from './axes';
export * from './coordinateFields';
export * from './coordinateText';
export {parseNumberReadings} from './numbers';
export * from './pointList';
