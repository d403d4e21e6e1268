export * from './conversion';
export {hasGridCoverage} from './gridShift';
export * from './range';
export * from './types';
