import type {ExpertFields, ReportReason} from '@hotar/core';

import type {Expert, PublicParcel, TownHallEntry} from '@/generated';

export type CommunityParams = {
  Experts: undefined;
  ExpertDetail: {expert: Expert};
  Report: {parcel: PublicParcel; reason?: ReportReason};
  Moderation: undefined;
  ModerationCase: {itemId: string};
  /** Without `expertId`, it adds an expert. */
  ExpertEditor: {expertId?: string; initialFields: Partial<ExpertFields>};
  TownHallEditor: {townHall: TownHallEntry};
};
