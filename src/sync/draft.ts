import type {CapturedVertex, ItemKind, LandUse, Vertex} from '@hotar/core';

import type {Item} from './item';

export interface DraftVertex extends CapturedVertex {
  /** The edge that ends here spans a part of a walk in which no fixes were recorded. */
  isAfterGap?: boolean;
}

/** The details form as typed, before validation. */
export interface DraftDetails {
  name: string;
  note: string;
  landUse: LandUse | null;
  ownerNames: string;
  blockNumber: string;
  plotNumber: string;
  cadastralNumber: string;
  deedArea: string;
}

/** An unsaved measurement, or the unsaved changes to an item. */
export interface Draft {
  /** The ID of the edited item, or the ID that the new item will get. */
  id: string;
  kind: ItemKind;
  /** The version that editing started from; `null` for a new item. */
  editedItem: Item | null;
  vertices: readonly DraftVertex[];
  details: DraftDetails;
  updatedAt: string;
}

function getDetails(item: Item | null): DraftDetails {
  return {
    name: item?.name ?? '',
    note: item?.note ?? '',
    landUse: item?.landUse ?? null,
    ownerNames: item?.ownerNames ?? '',
    blockNumber: item?.blockNumber ?? '',
    plotNumber: item?.plotNumber ?? '',
    cadastralNumber: item?.cadastralNumber ?? '',
    deedArea: item?.deedAreaM2?.toString() ?? '',
  };
}

export function createDraft(
  id: string,
  kind: ItemKind,
  editedItem: Item | null = null,
): Draft {
  return {
    id,
    kind,
    editedItem,
    vertices: editedItem?.vertices ?? [],
    details: getDetails(editedItem),
    updatedAt: new Date().toISOString(),
  };
}

export function hasVertexChanges({vertices, editedItem}: Draft): boolean {
  const savedVertices = editedItem?.vertices ?? [];
  return (
    vertices.length !== savedVertices.length ||
    vertices.some(({lat, lon, capturedAt}, index) => {
      const saved = savedVertices[index];
      return (
        lat !== saved?.lat ||
        lon !== saved.lon ||
        capturedAt !== saved.capturedAt
      );
    })
  );
}

export function hasDraftChanges(draft: Draft): boolean {
  const savedDetails = getDetails(draft.editedItem);
  const fields = Object.keys(savedDetails) as (keyof DraftDetails)[];
  return (
    hasVertexChanges(draft) ||
    fields.some(field => draft.details[field] !== savedDetails[field])
  );
}

export function getItemVertices({vertices}: Draft): Vertex[] {
  return vertices.map(({isAfterGap, ...vertex}, seq) => ({...vertex, seq}));
}
