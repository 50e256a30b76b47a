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
import {LedgerTabs} from './LedgerTabs';
import {ScreenLayout} from './ScreenLayout';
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
  <ScreenLayout navigatorType="stack">{children}</ScreenLayout>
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
        <Stack.Screen
          name="LedgerList"
          getComponent={() => LedgerListContainer}
        />
        <Stack.Screen name="Ledger" component={LedgerTabs} />
        <Stack.Screen
          name="ExpenseDetail"
          getComponent={() => ExpenseDetailRoute}
        />
        <Stack.Screen name="Sharing" getComponent={() => SharingContainer} />
        <Stack.Screen
          name="Join"
          getComponent={() => JoinContainer}
          getId={({params}) => params?.link}
        />
        <Stack.Screen
          name="UnsentChanges"
          getComponent={() => UnsentChangesContainer}
        />
        <Stack.Screen name="Settings" getComponent={() => SettingsContainer} />
        <Stack.Screen name="Pro" getComponent={() => ProContainer} />
        <Stack.Screen
          name="PrivacyPolicy"
          getComponent={() => PrivacyPolicyContainer}
        />
      </Stack.Navigator>
      <IncomingShareContainer />
    </NavigationContainer>
  );
}
