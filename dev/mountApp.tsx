import {registerRootComponent} from 'expo';
import {Linking} from 'react-native';
import {App} from '../App';
import {i18n} from '../src/i18n';
import {DevPanel} from './panel/DevPanel';
import {createBrowserServices} from './platform';
import {loadSampleData} from './sampleData/loadSampleData';

/** The database opens while the fonts load, and no screen is shown before both are ready. */
export async function mountApp(fontsLoaded: Promise<unknown>): Promise<void> {
  const platformServices = createBrowserServices();
  const {sqlite} = platformServices;
  platformServices.sqlite = {
    ...sqlite,
    openDatabase: fileName =>
      sqlite.openDatabase(fileName).finally(() => fontsLoaded),
  };
  // As on a phone, a link applies to one start of the app.
  const initialUrl = await Linking.getInitialURL();
  history.replaceState(null, '', '/');
  if (initialUrl?.includes('?sample')) {
    await loadSampleData(platformServices, {
      hasFamily: initialUrl.endsWith('=family'),
    });
  }
  // The language selects the Chinese forms of Han characters, and the screen reader's voice.
  i18n.on('languageChanged', locale => {
    document.documentElement.lang = locale === 'zh' ? 'zh-CN' : locale;
  });
  registerRootComponent(() => (
    <>
      <App platformServices={platformServices} />
      <DevPanel />
    </>
  ));
}
