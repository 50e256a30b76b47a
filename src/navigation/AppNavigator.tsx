import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackScreenProps,
} from '@react-navigation/stack';
import {type ComponentProps, type PropsWithChildren, useMemo} from 'react';
import {ExpenseDetailContainer} from '../containers/ExpenseDetailContainer';
import {IncomingShareContainer} from '../containers/IncomingShareContainer';
import {JoinContainer} from '../containers/JoinContainer';
import {LedgerListContainer} from '../containers/LedgerListContainer';
import {PrivacyPolicyContainer} from '../containers/PrivacyPolicyContainer';
import {ProContainer} from '../containers/ProContainer';
import {SettingsContainer} from '../containers/SettingsContainer';
import {SharingContainer} from '../containers/SharingContainer';
import {UnsentChangesContainer} from '../containers/UnsentChangesContainer';
import {useLastLedger} from '../hooks/useLastLedger';
import {layout} from '../styles/layout';
import {useTheme} from '../styles/useTheme';
import type {RootStackParamList} from '../types/routes';
import {FocusScope} from './FocusScope';
import {LedgerTabs} from './LedgerTabs';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';
import {SplitLayout} from './SplitLayout';

const Stack = createStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: layout.fill,
  // A detached screen can lose its layout, and with it the scroll position of its list.
  detachPreviousScreen: false,
};

const renderLayout = (props: ComponentProps<typeof SplitLayout>) => (
  <SplitLayout {...props} />
);

const renderScreenLayout = ({children}: PropsWithChildren) => (
  <FocusScope>
    <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
  </FocusScope>
);

function ExpenseDetailRoute({
  route,
  navigation,
}: StackScreenProps<RootStackParamList, 'ExpenseDetail'>) {
  return (
    <ExpenseDetailContainer {...route.params} onClose={navigation.goBack} />
  );
}

function useNavigationTheme(): Theme {
  const {isDark, colors} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...colors,
        primary: colors.accent,
        card: colors.surface,
        notification: colors.danger,
      },
    }),
    [isDark, colors],
  );
}

/** Starts in the Chat of the last ledger. */
export function AppNavigator() {
  const theme = useNavigationTheme();
  const lastLedger = useLastLedger();
  const initialState = lastLedger && {
    routes: [
      {name: 'LedgerList'},
      {name: 'Ledger', params: {ledgerId: lastLedger.id}},
    ],
  };
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={renderLayout}
        screenLayout={renderScreenLayout}>
        <Stack.Screen name="LedgerList" component={LedgerListContainer} />
        <Stack.Screen name="Ledger" component={LedgerTabs} />
        <Stack.Screen name="ExpenseDetail" component={ExpenseDetailRoute} />
        <Stack.Screen name="Sharing" component={SharingContainer} />
        <Stack.Screen
          name="Join"
          component={JoinContainer}
          getId={({params}) => params?.link}
        />
        <Stack.Screen name="UnsentChanges" component={UnsentChangesContainer} />
        <Stack.Screen name="Settings" component={SettingsContainer} />
        <Stack.Screen name="Pro" component={ProContainer} />
        <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyContainer} />
      </Stack.Navigator>
      <IncomingShareContainer />
    </NavigationContainer>
  );
}
