export * from './stereo70';
export * from './geometry';
export * from './gps';
export * from './validation';
export * from './export';
export * from './formatting';
export * from './parsing';
export * from './navigation';
