/** The HTTP contract between the app and the server, and its pure rules. See docs/sync-protocol.md. */
export * from './accounts';
export * from './aiExtraction';
export * from './applyChanges';
export * from './attachments';
export * from './errors';
export * from './getInitialRecords';
export * from './ledgerAccess';
export * from './membership';
export * from './parseChanges';
export * from './purchases';
export * from './sharing';
export * from './sync';
