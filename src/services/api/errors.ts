import {LIMITS} from '@tallygoose/core';
import {
  ApiError,
  type ErrorCode,
  MAX_PENDING_INVITES_PER_LEDGER,
} from '@tallygoose/core/protocol';
import {type LocalizedMessage, UserError} from '../../utils/userError';

/** No valid answer of our server arrived. The request may or may not have taken effect. */
export class TransportError extends Error {
  readonly reason: 'offline' | 'unreachable';

  constructor(reason: TransportError['reason'], message: string) {
    super(message);
    this.name = 'TransportError';
    this.reason = reason;
  }
}

export type MessagesByCode = Partial<Record<ErrorCode, LocalizedMessage>>;

const DEFAULT_MESSAGES: MessagesByCode = {
  unauthorized: {key: 'sync.errors.signInRequired'},
  invalid_identity_token: {key: 'sync.errors.signInFailed'},
  forbidden: {key: 'errors.forbidden'},
  revoked: {key: 'sync.errors.revoked'},
  deleted: {key: 'sync.errors.ledgerDeleted'},
  not_found: {key: 'sync.errors.ledgerNotSynced'},
  not_uploaded: {key: 'sync.errors.receiptNotUploaded'},
  not_configured: {key: 'sync.errors.notConfigured'},
  ledger_limit: {
    key: 'ledgers.tooMany',
    values: {limit: LIMITS.ledgersPerAccount},
  },
  participant_limit: {
    key: 'sync.errors.participantLimit',
    values: {limit: LIMITS.participantsPerLedger},
  },
  invite_limit: {
    key: 'sync.errors.inviteLimit',
    values: {limit: MAX_PENDING_INVITES_PER_LEDGER},
  },
  invite_expired: {key: 'sync.errors.inviteExpired'},
  invite_used: {key: 'sync.errors.inviteUsed'},
  upgrade_required: {key: 'sync.errors.updateRequired'},
  rate_limited: {key: 'sync.errors.rateLimited'},
};

/** After one of these, each further request would fail in the same way, perhaps only after a timeout. */
export const CONNECTION_ERROR_KEYS: LocalizedMessage['key'][] = [
  'sync.errors.offline',
  'sync.errors.unreachable',
  'sync.errors.rateLimited',
  'sync.errors.signInRequired',
];

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Translates the failure of an `Api` call. Any other error is returned unchanged. */
export function toUserError(
  error: unknown,
  messages?: MessagesByCode,
): unknown {
  if (error instanceof TransportError) {
    return new UserError(`sync.errors.${error.reason}`);
  }
  if (error instanceof ApiError) {
    const message = messages?.[error.code] ?? DEFAULT_MESSAGES[error.code];
    return new UserError(
      message?.key ?? 'sync.errors.unreachable',
      message?.values,
    );
  }
  return error;
}
