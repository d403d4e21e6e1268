interface DeliveryFormParams {
  itemId: string;
  /** A refused outbox entry, whose values the form starts with. */
  replacedEntryId?: string;
}

export type ItemsParams = {
  MyItems: undefined;
  ItemDetail: {itemId: string; showPublishInvitation?: boolean};
  Share: DeliveryFormParams;
  /** `isForPrinting` offers the PDF even when the town hall has an address. */
  Submit: DeliveryFormParams & {isForPrinting?: boolean};
  Delivery: {itemId: string; deliveryId: string};
};
