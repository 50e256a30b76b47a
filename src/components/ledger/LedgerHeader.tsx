import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useLedger} from '../../contexts/LedgerContext';
import {useBreakpoints} from '../../styles/useBreakpoints';
import {
  HeaderButton,
  ScreenHeader,
  type ScreenHeaderProps,
} from '../common/ScreenHeader';

/** The header of a ledger's tabs. On a tablet the sidebar replaces its Back button. */
export function LedgerHeader({
  actions,
  ...props
}: Omit<ScreenHeaderProps, 'onBack'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: ledgerId, isShared} = useLedger();
  const {isTablet} = useBreakpoints();
  const openLedgerList = () => navigation.dispatch(StackActions.popToTop());
  return (
    <ScreenHeader
      {...props}
      hasBanner
      onBack={isTablet ? undefined : openLedgerList}
      actions={
        <>
          {actions}
          <HeaderButton
            icon={isShared ? 'users' : 'user-plus'}
            label={t('sharing.title')}
            onPress={() => navigation.navigate('Sharing', {ledgerId})}
          />
        </>
      }
    />
  );
}
