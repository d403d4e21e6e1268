export type CommunityParams = {
  Experts: undefined;
  Moderation: undefined;
};
