/** The `NOTIFY` channel. A payload is the id of a ledger that changed, or of an account that gained a ledger. */
export const CHANGE_CHANNEL = 'changes';
