import type {SerializedError} from '@reduxjs/toolkit';
import type {ParseKeys} from 'i18next';

/** A message for the user, translated when it is shown. */
export interface LocalizedMessage {
  key: ParseKeys;
  values?: Record<string, string | number>;
}

/** A failure that the user can act on. The store shows its message when a mutation throws it. */
export class UserError extends Error {
  readonly localizedMessage: LocalizedMessage;

  constructor(key: ParseKeys, values?: LocalizedMessage['values']) {
    super(key);
    this.localizedMessage = {key, values};
  }
}

/** Returns undefined for an error that RTK Query raised itself, such as an abort. */
export function getQueryErrorMessage(
  error: LocalizedMessage | SerializedError | undefined,
): LocalizedMessage | undefined {
  return error && 'key' in error ? error : undefined;
}
