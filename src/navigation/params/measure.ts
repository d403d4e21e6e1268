type MeasureSource = {draftId?: string; itemId?: string} | undefined;

export type MeasureParams = {
  MeasurePoint: MeasureSource;
  MeasureParcel: MeasureSource;
  ItemForm: {draftId: string} | {itemId: string};
};
