import type {Account} from '@tallygoose/core/protocol';

export interface AccountState {
  /** Null while signed out. */
  account: Account | null;
  /** False after signing in only for AI Boost. */
  isSyncEnabled: boolean;
  /** The session expired and could not be renewed silently. All data stays on the device. */
  needsSignIn: boolean;
  /** Increases when the open data leaves with its account. Nothing that was read before may stay in memory. */
  profileGeneration: number;
  /** Opening the next profile failed, so no database is open. */
  hasProfileFailed: boolean;
}

/** `sync` assigns the device's ledgers to the account and uploads them. `ai_boost` uploads no ledger. */
export type SignInPurpose = 'sync' | 'ai_boost';
