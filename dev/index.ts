/** The browser entry: the production app with browser implementations and stand-ins for the phone's services. */
import '@expo/metro-runtime';
import './page.css';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import {loadFonts} from './fonts';

async function startBrowserApp(): Promise<void> {
  await Promise.all([
    loadFonts(),
    LoadSkiaWeb({
      locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm'),
    }),
  ]);
  // Skia reads the CanvasKit global when it is imported, so the app is imported only now.
  const {mountApp}: typeof import('./mountApp') = require('./mountApp');
  await mountApp();
}

startBrowserApp();
