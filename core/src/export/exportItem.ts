import type {Vertex} from '../geometry';
import type {ItemKind, LandUse} from '../validation';

export type ExportVertex = Pick<
  Vertex,
  'lat' | 'lon' | 'x70' | 'y70' | 'source' | 'accuracyM'
>;

/** The fields of an item that the export formats contain. */
export interface ExportItem {
  id: string;
  kind: ItemKind;
  name: string;
  note?: string | null;
  landUse?: LandUse | null;
  ownerNames?: string | null;
  blockNumber?: string | null;
  plotNumber?: string | null;
  cadastralNumber?: string | null;
  deedAreaM2?: number | null;
  countyCode?: string | null;
  cityName?: string | null;
  vertices: readonly ExportVertex[];
}
