import {useContext} from 'react';
import {PaneExpenseIdContext} from '../../contexts/OpenExpenseContext';
import {useBreakpoints} from '../../styles/useBreakpoints';

/** Whether a screen has room for two columns of cards. Expense detail beside it takes that room. */
export function useIsContentWide(): boolean {
  const {isWide} = useBreakpoints();
  return useContext(PaneExpenseIdContext) === undefined && isWide;
}
