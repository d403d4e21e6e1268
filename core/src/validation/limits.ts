export const LIMITS = {
  itemNameLength: 80,
  noteLength: 500,
  ownerNamesLength: 300,
  /** Block (tarla), plot (parcelă) and cadastral numbers. */
  landReferenceLength: 40,
  deedAreaM2: 1_000_000_000,
  verticesPerParcel: 2_000,
  itemsPerAccount: 10_000,
  itemsPerPush: 100,
  bytesPerPush: 2 * 1024 * 1024,
  unacknowledgedWritesPerItem: 20,

  emailLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  displayNameLength: 80,
  personNameLength: 120,
  postalAddressLength: 300,

  shareRecipients: 10,
  shareMessageLength: 1_000,
  sharesPerDay: 20,
  submissionsPerParcelPerDay: 3,
  mailedPdfsPerDay: 10,

  reportTextMinLength: 10,
  reportTextMaxLength: 500,
  reportsToHideParcel: 3,
  reportsPerDay: 20,
  publicParcelsPerViewport: 300,

  coordinateFileBytes: 1024 * 1024,
  pointsPerCoordinateFile: 5_000,
} as const;
