export * from './cnp';
export * from './counties';
export * from './enums';
export * from './fields';
export * from './limits';
export * from './parcelId';
export * from './validationCodes';
export * from './expert';
