export type ItemsParams = {
  MyItems: undefined;
  ItemDetail: {itemId: string; showPublishInvitation?: boolean};
  Share: {itemId: string};
  Submit: {itemId: string};
};
