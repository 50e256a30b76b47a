import type {LedgerSummary} from '../../types/ledger';
import type {Reactions} from '../../types/timeline';

/** Existing likes and comments stay visible after the other members have left the ledger. */
export function shouldShowReactions(
  {isShared}: LedgerSummary,
  {likedBy, commentCount}: Reactions,
): boolean {
  return isShared || likedBy.length + commentCount > 0;
}
