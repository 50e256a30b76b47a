const MEGABYTE = 1024 * 1024;
export const GIGABYTE = 1024 * MEGABYTE;

/** Input limits that the app and the server both enforce. Lengths are in Unicode code points. */
export const LIMITS = {
  messageLength: 2_000,
  recognizedTextLength: 20_000,
  draftsPerMessage: 20,
  /** An amount is below 10^12, in its own currency and in CNY. */
  amountIntegerDigits: 12,
  rateIntegerDigits: 6,
  rateFractionDigits: 16,
  ledgerNameLength: 60,
  tagLength: 60,
  tagsPerExpense: 20,
  displayNameLength: 60,
  merchantLength: 120,
  noteLength: 500,
  commentLength: 500,
  importedFileBytes: 50 * MEGABYTE,
  importedImagePixels: 110_000_000,
  pdfPageCount: 20,
  attachmentBytes: 10 * MEGABYTE,
  attachmentsPerExpense: 20,
  changesPerSyncRequest: 500,
  recordsPerSyncPage: 1_000,
  ledgersPerAccount: 200,
  participantsPerLedger: 50,
  /** The JSON of every record version that an account has pushed to ledgers that still exist. */
  pushedBytesPerAccount: 5 * GIGABYTE,
  defaultAttachmentBytesPerAccount: 5 * GIGABYTE,
} as const;
