import type {LedgerTabName} from '../../types/routes';
import type {IconName} from '../common/Icon';

/** In display order. */
export const TAB_ICONS: Record<LedgerTabName, IconName> = {
  Chat: 'message-circle',
  Timeline: 'layers',
  Statistics: 'bar-chart-2',
  Reimbursement: 'briefcase',
};
