import {z} from 'zod';

const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  /** The session token is missing, unknown or expired. */
  unauthorized: 401,
  invalid_identity_token: 401,
  pro_required: 402,
  /** The caller's role lacks the permission. */
  forbidden: 403,
  /** The caller was removed from the ledger, or left it. */
  revoked: 403,
  /** The ledger was deleted. */
  deleted: 403,
  /** Also the answer to a caller who never took part in the ledger. */
  not_found: 404,
  /** The attachment's record exists, but its bytes have not arrived. */
  not_uploaded: 404,
  /** The operator has not configured the integration. */
  not_configured: 404,
  ledger_limit: 409,
  participant_limit: 409,
  invite_limit: 409,
  storage_limit: 409,
  /** The purchase is bound to another account. */
  receipt_in_use: 409,
  invite_expired: 410,
  invite_used: 410,
  purchase_refunded: 410,
  payload_too_large: 413,
  /** The body's type is not accepted, or an attachment's bytes do not match its record. */
  invalid_content: 415,
  /** The receipt is forged, unpaid, or for another app or product. */
  invalid_receipt: 422,
  upgrade_required: 426,
  rate_limited: 429,
  /** The daily quota of AI requests is used up. */
  ai_limit: 429,
  internal_error: 500,
  /** The AI endpoint failed, timed out, refused, or gave no valid answer. */
  ai_failed: 502,
  /** The database or an outside service is unreachable; retry later. */
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** The body of every error. A response without it came from a proxy. `message` is for developers. */
export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
  /** The exceeded limit, when the operator sets it: the bytes of `storage_limit`. */
  limit: z.int().optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** An error response of the server. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly limit: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    options?: ErrorOptions & Pick<ErrorResponse, 'limit'>,
  ) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.limit = options?.limit;
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
  }
}

/** Names the first invalid field and its rule. */
export function formatValidationError({
  issues: [issue],
}: {
  issues: readonly {path?: readonly unknown[]; message: string}[];
}): string {
  return [issue?.path?.join('.'), issue?.message].filter(Boolean).join(': ');
}
