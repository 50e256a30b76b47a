import {
  getFocusedRouteNameFromRoute,
  type ParamListBase,
  type StackNavigationState,
  useNavigation,
} from '@react-navigation/native';
import type {RecordKey} from '@tallygoose/core';
import {type ReactNode, useCallback, useState} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Sidebar} from '../components/ledger/Sidebar';
import {ExpenseDetailContainer} from '../containers/ExpenseDetailContainer';
import {useLedgers} from '../contexts/LedgerContext';
import {
  OpenExpenseContext,
  PaneExpenseIdContext,
} from '../contexts/OpenExpenseContext';
import {useLastLedger} from '../hooks/useLastLedger';
import {layout} from '../styles/layout';
import {useBreakpoints} from '../styles/useBreakpoints';
import {createThemedStyles} from '../styles/useTheme';
import type {DetailFocus, ExpenseDetailParams} from '../types/routes';
import {getRecordKey} from '../utils/recordKeys';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';
import {useBackKey} from './useBackKey';
import {useIncomingLinks} from './useIncomingLinks';

interface SplitLayoutProps {
  state: StackNavigationState<ParamListBase>;
  /** The stack. */
  children: ReactNode;
}

function getVisibleRouteName({routes}: SplitLayoutProps['state']): string {
  const route = routes.at(-1);
  return route?.name === 'Ledger'
    ? (getFocusedRouteNameFromRoute(route) ?? 'Chat')
    : (route?.name ?? '');
}

/** On a tablet, puts the sidebar before the stack and Expense detail after it. */
export function SplitLayout({state, children}: SplitLayoutProps) {
  useIncomingLinks();
  const styles = useStyles();
  const navigation = useNavigation();
  const {isTablet, isWide} = useBreakpoints();
  const [firstLedger] = useLedgers();
  const ledger = useLastLedger() ?? firstLedger;
  const routeName = getVisibleRouteName(state);

  // The pane closes when the list beside it changes.
  const listKey = `${ledger?.id}/${routeName}`;
  const [pane, setPane] = useState<ExpenseDetailParams>();
  const [previousListKey, setPreviousListKey] = useState(listKey);
  if (listKey !== previousListKey) {
    setPreviousListKey(listKey);
    setPane(undefined);
  }
  const closePane = () => setPane(undefined);
  useBackKey(pane && closePane);
  // A window that shrinks below tablet width keeps the pane, and any edit in it.
  const isStackCovered = pane !== undefined && !isTablet;

  // Every card reads this function, so it must not change with the route.
  const openExpense = useCallback(
    (key: RecordKey, focus?: DetailFocus) => {
      const params = {expenseKey: getRecordKey(key), focus};
      return isTablet
        ? setPane(params)
        : navigation.navigate('ExpenseDetail', params);
    },
    [isTablet, navigation],
  );

  return (
    <OpenExpenseContext value={openExpense}>
      {/* In landscape, an Android phone has its navigation bar and its camera at the sides. */}
      <SafeAreaView edges={['left', 'right']} style={styles.container}>
        {ledger && (pane ? isWide : isTablet) && (
          <Sidebar
            ledgerId={ledger.id}
            routeName={routeName}
            onOpenLedger={(ledgerId, screen) =>
              navigation.navigate('Ledger', {ledgerId, screen}, {pop: true})
            }
            onOpenLedgerList={() =>
              navigation.navigate('LedgerList', undefined, {pop: true})
            }
            onOpenSettings={() =>
              navigation.navigate('Settings', undefined, {pop: true})
            }
          />
        )}
        <View
          collapsable={false}
          aria-hidden={isStackCovered}
          style={isStackCovered ? styles.coveredStack : layout.fill}>
          <PaneExpenseIdContext value={pane?.expenseKey.id}>
            {children}
          </PaneExpenseIdContext>
        </View>
        {pane && (
          <View style={styles.pane}>
            <ScreenErrorBoundary key={pane.expenseKey.id}>
              <ExpenseDetailContainer
                expenseKey={pane.expenseKey}
                focus={pane.focus}
                onClose={closePane}
              />
            </ScreenErrorBoundary>
          </View>
        )}
      </SafeAreaView>
    </OpenExpenseContext>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {flex: 1, flexDirection: 'row'},
  // With `display: 'none'`, a list would lose its layout and its scroll position.
  // `contentVisibility` takes the stack out of a browser's tab order; phones ignore it.
  coveredStack: {
    ...StyleSheet.absoluteFill,
    contentVisibility: 'hidden',
  } as ViewStyle,
  pane: {flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border},
}));
