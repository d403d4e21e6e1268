interface DeliveryFormParams {
  itemId: string;
  /** A refused outbox entry, whose values the form starts with. */
  replacedEntryId?: string;
}

export type ItemsParams = {
  MyItems: undefined;
  ItemDetail: {itemId: string; showPublishInvitation?: boolean};
  Share: DeliveryFormParams;
  Submit: DeliveryFormParams;
  Delivery: {itemId: string; deliveryId: string};
};
