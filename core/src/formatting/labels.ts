import type {VertexSource} from '../geometry';
import type {LandUse} from '../validation';
import type {Language} from './language';

/** Terms that the app, the exports, the mail and the PDF all show. */
export const LAND_USE_LABELS: Record<Language, Record<LandUse, string>> = {
  ro: {
    arable: 'Arabil',
    pasture: 'Pășune',
    'built-up': 'Curți-construcții',
    forest: 'Pădure',
    other: 'Altă categorie',
  },
  en: {
    arable: 'Arable',
    pasture: 'Pasture',
    'built-up': 'Built-up',
    forest: 'Forest',
    other: 'Other',
  },
};

export const VERTEX_SOURCE_LABELS: Record<
  Language,
  Record<VertexSource, string>
> = {
  ro: {gps: 'GPS', digitized: 'Pe hartă'},
  en: {gps: 'GPS', digitized: 'Digitized'},
};
