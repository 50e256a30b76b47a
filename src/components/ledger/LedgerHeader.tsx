import {StackActions, useNavigation} from '@react-navigation/native';
import {useBreakpoints} from '../../styles/useBreakpoints';
import {ScreenHeader, type ScreenHeaderProps} from '../common/ScreenHeader';

/** The header of a ledger's tabs. On a tablet the sidebar replaces its Back button. */
export function LedgerHeader(props: Omit<ScreenHeaderProps, 'onBack'>) {
  const navigation = useNavigation();
  const {isTablet} = useBreakpoints();
  const openLedgerList = () => navigation.dispatch(StackActions.popToTop());
  return (
    <ScreenHeader {...props} onBack={isTablet ? undefined : openLedgerList} />
  );
}
