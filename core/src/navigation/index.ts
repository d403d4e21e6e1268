export * from './bearings';
export * from './proximity';
export * from './rerouting';
export * from './routeProgress';
export * from './stakeOut';
