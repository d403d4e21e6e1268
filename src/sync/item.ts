import {
  calculateArea,
  calculatePerimeter,
  type ItemKind,
  type LandUse,
  type Vertex,
  type Visibility,
} from '@hotar/core';

import type {ReasonCode} from '@/api/reasonCode';

/** The fields that the user sets. */
export interface ItemContent {
  kind: ItemKind;
  name: string;
  note: string;
  landUse: LandUse | null;
  ownerNames: string | null;
  blockNumber: string | null;
  plotNumber: string | null;
  cadastralNumber: string | null;
  deedAreaM2: number | null;
  vertices: Vertex[];
  visibility: Visibility;
}

export interface Item extends ItemContent {
  id: string;
  /** Identifies this version. Every save has a new one. */
  writeId: string;
  areaM2: number | null;
  perimeterM: number | null;
  countyCode: string | null;
  cityName: string | null;
  siruta: string | null;
  /** Whether the user chose the city, instead of the server detecting it. */
  isCityPicked: boolean;
  hidden: boolean;
  hiddenReason: 'reports' | 'moderator' | null;
  /** Set on the copy that holds the losing version of a conflict. */
  conflictOfId: string | null;
  updatedAt: string;
}

export type SyncState = 'local' | 'syncing' | 'synced' | 'error';

export interface LocalItem extends Item {
  syncState: SyncState;
  syncErrorCode: ReasonCode | null;
}

export interface PickedCity {
  siruta: string;
  cityName: string;
  countyCode: string;
}

export type NewItem = Pick<ItemContent, 'kind' | 'name' | 'vertices'> &
  Partial<ItemContent> & {id?: string};

/** An item before the store has given it a version. */
export type UnversionedItem = Omit<Item, 'writeId' | 'updatedAt'>;

export function getItemContent(source: Omit<NewItem, 'id'>): ItemContent {
  return {
    kind: source.kind,
    name: source.name,
    note: source.note ?? '',
    landUse: source.landUse ?? null,
    ownerNames: source.ownerNames ?? null,
    blockNumber: source.blockNumber ?? null,
    plotNumber: source.plotNumber ?? null,
    cadastralNumber: source.cadastralNumber ?? null,
    deedAreaM2: source.deedAreaM2 ?? null,
    vertices: source.vertices.map((vertex, seq) => ({...vertex, seq})),
    visibility: source.visibility ?? 'private',
  };
}

/** Derives the measurements, and keeps the server's fields of `previous`. */
export function buildItem(
  id: string,
  content: ItemContent,
  previous?: Item,
): UnversionedItem {
  const isParcel = content.kind === 'parcel';
  return {
    ...content,
    id,
    areaM2: isParcel ? calculateArea(content.vertices) : null,
    perimeterM: isParcel ? calculatePerimeter(content.vertices) : null,
    countyCode: previous?.countyCode ?? null,
    cityName: previous?.cityName ?? null,
    siruta: previous?.siruta ?? null,
    isCityPicked: previous?.isCityPicked ?? false,
    hidden: previous?.hidden ?? false,
    hiddenReason: previous?.hiddenReason ?? null,
    conflictOfId: null,
  };
}
