export * from './crossings';
export * from './measurements';
export * from './polygonError';
export * from './snapping';
export * from './uncertainty';
export * from './vertex';
export * from './vertexOrder';
