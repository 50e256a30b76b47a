import type {TFunction} from 'i18next';
import {getMemberName} from '../../i18n/labels';
import type {LedgerSummary} from '../../types/ledger';
import type {CommentItem} from '../../types/timeline';

/** `Mum`, or `You to Mum` for a reply. */
export function getAuthorLabel(
  t: TFunction,
  ledger: LedgerSummary,
  {createdBy, parentAuthorId}: CommentItem,
): string {
  const name = getMemberName(t, ledger, createdBy);
  return parentAuthorId === null || parentAuthorId === createdBy
    ? name
    : t('reactions.replyAuthors', {
        name,
        parentName: getMemberName(t, ledger, parentAuthorId),
      });
}
