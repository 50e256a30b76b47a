import type {TFunction} from 'i18next';
import type {LedgerSummary} from '../../types/ledger';
import type {IconName} from '../common/Icon';

export function getSharingIcon({isShared}: LedgerSummary): IconName {
  return isShared ? 'users' : 'lock';
}

export function getSharingLabel(
  t: TFunction,
  {isShared, memberCount}: LedgerSummary,
): string {
  return isShared
    ? t('ledgers.memberCount', {count: memberCount})
    : t('ledgers.private');
}
