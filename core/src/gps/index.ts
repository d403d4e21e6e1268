export * from './averaging';
export * from './capture';
export * from './fix';
export * from './track';
