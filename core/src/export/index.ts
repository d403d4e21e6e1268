export {createCoordinateText} from './csv';
export * from './exportFile';
export * from './exportItem';
export * from './text';
