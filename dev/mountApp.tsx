import {registerRootComponent} from 'expo';
import {App} from '../App';
import {i18n} from '../src/i18n';
import {DevPanel} from './panel/DevPanel';
import {createBrowserServices} from './platform';
import {loadSampleData} from './sampleData/loadSampleData';

export async function mountApp(): Promise<void> {
  const platformServices = createBrowserServices();
  if (new URLSearchParams(location.search).has('sample')) {
    history.replaceState(null, '', '/');
    await loadSampleData(platformServices);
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
