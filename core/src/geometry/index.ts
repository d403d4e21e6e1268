export * from './crossings';
export * from './measurements';
export * from './polygonError';
export * from './uncertainty';
export * from './vertex';
