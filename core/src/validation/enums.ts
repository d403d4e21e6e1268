export const ITEM_KINDS = ['point', 'parcel'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const LAND_USES = [
  'arable',
  'pasture',
  'built-up',
  'forest',
  'other',
] as const;
export type LandUse = (typeof LAND_USES)[number];

export const VISIBILITIES = ['private', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const USER_ROLES = ['user', 'moderator'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const EXPERT_TYPES = [
  'surveyor',
  'lawyer',
  'architect',
  'notary',
] as const;
export type ExpertType = (typeof EXPERT_TYPES)[number];

export const REPORT_REASONS = [
  'wrong_location',
  'overlaps_my_land',
  'does_not_exist',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
