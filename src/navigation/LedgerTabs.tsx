import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {StackScreenProps} from '@react-navigation/stack';
import type {TFunction} from 'i18next';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../components/common/Icon';
import {TAB_ICONS} from '../components/ledger/ledgerTabs';
import {ChatContainer} from '../containers/ChatContainer';
import {ReimbursementContainer} from '../containers/ReimbursementContainer';
import {StatisticsContainer} from '../containers/StatisticsContainer';
import {TimelineContainer} from '../containers/TimelineContainer';
import {LedgerContext, useLedger} from '../contexts/LedgerContext';
import {useSaveLastLedger} from '../hooks/useLastLedger';
import {useRouteLedger} from '../hooks/useRouteLedger';
import {FONT_FAMILY} from '../styles/theme';
import {useBreakpoints} from '../styles/useBreakpoints';
import {useTheme} from '../styles/useTheme';
import type {
  LedgerTabName,
  LedgerTabParamList,
  RootStackParamList,
} from '../types/routes';
import {ScreenLayout} from './ScreenLayout';

const TAB_BAR_HEIGHT = 58;
/** `SplitLayout` has applied them. */
const SIDE_INSETS = {left: 0, right: 0};

const Tabs = createBottomTabNavigator<LedgerTabParamList>();

const getTabOptions = (
  t: TFunction,
  tabName: LedgerTabName,
): BottomTabNavigationOptions => ({
  title: t(`common.tabs.${tabName}`),
  tabBarIcon: ({focused}) => (
    <Icon
      name={TAB_ICONS[tabName]}
      size={22}
      color={focused ? 'accent' : 'textSecondary'}
    />
  ),
});

/** On a tablet the sidebar has the tabs, and this only keeps the screen above the system's bottom bar. */
function TabBar(props: BottomTabBarProps) {
  const {colors} = useTheme();
  return useBreakpoints().isTablet ? (
    <View
      style={{height: props.insets.bottom, backgroundColor: colors.surface}}
    />
  ) : (
    <BottomTabBar {...props} />
  );
}

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** Choosing another ledger in the sidebar keeps the tab and resets its state. */
function LedgerScope({children}: PropsWithChildren) {
  return (
    <ScreenLayout key={useLedger().id} navigatorType="tab">
      {children}
    </ScreenLayout>
  );
}

const renderScreenLayout = (props: PropsWithChildren) => (
  <LedgerScope {...props} />
);

export function LedgerTabs({
  route,
}: StackScreenProps<RootStackParamList, 'Ledger'>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {ledgerId} = route.params;
  const ledger = useRouteLedger(ledgerId);
  useSaveLastLedger(ledgerId);

  return (
    ledger && (
      <LedgerContext value={ledger}>
        <Tabs.Navigator
          backBehavior="none"
          safeAreaInsets={SIDE_INSETS}
          tabBar={renderTabBar}
          screenLayout={renderScreenLayout}
          screenOptions={({route: tab}) => ({
            ...getTabOptions(t, tab.name),
            headerShown: false,
            // `ScreenLayout` decides when a tab's content mounts.
            lazy: false,
            tabBarAllowFontScaling: false,
            tabBarLabelPosition: 'below-icon',
            tabBarActiveTintColor: colors.accent,
            tabBarInactiveTintColor: colors.textSecondary,
            tabBarLabelStyle: styles.tabLabel,
            tabBarItemStyle: styles.tab,
            tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
          })}>
          <Tabs.Screen name="Chat" getComponent={() => ChatContainer} />
          {/* The key discards the route's filter from the previous ledger's Statistics. */}
          <Tabs.Screen
            name="Timeline"
            navigationKey={ledgerId}
            getComponent={() => TimelineContainer}
          />
          <Tabs.Screen
            name="Statistics"
            getComponent={() => StatisticsContainer}
          />
          <Tabs.Screen
            name="Reimbursement"
            getComponent={() => ReimbursementContainer}
          />
        </Tabs.Navigator>
      </LedgerContext>
    )
  );
}

const styles = StyleSheet.create({
  // A long label takes the width that the short ones do not need.
  tab: {flexBasis: 'auto', flexGrow: 1, flex: undefined},
  tabLabel: {
    fontFamily: FONT_FAMILY,
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '500',
  },
});
