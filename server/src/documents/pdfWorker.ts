// Entry point of the worker thread. Piscina calls these exports by name.
export {renderPdf} from './pdf/renderPdf';
export {renderSketchPng} from './sketch/renderPng';
