export * from './labels';
export * from './language';
export * from './measurements';
export * from './numbers';
export * from './search';
