import 'intl-pluralrules';
import 'react-native-get-random-values';
import {registerRootComponent} from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import {App} from './App';
import {createNativeServices} from './src/platform/native';

SplashScreen.preventAutoHideAsync();

const platformServices = createNativeServices();

registerRootComponent(() => (
  <App platformServices={platformServices} onReady={SplashScreen.hide} />
));
