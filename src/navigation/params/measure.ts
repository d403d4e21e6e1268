/** Continues a draft or edits an item. With neither ID, a new measurement starts. */
export type DraftParams = {draftId?: string; itemId?: string};

export type MeasureParams = {
  MeasurePoint: DraftParams | undefined;
  MeasureParcel: DraftParams | undefined;
  ItemForm: {draftId: string} | {itemId: string};
};
