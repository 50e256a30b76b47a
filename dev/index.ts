/** The browser entry: the production app with browser implementations and stand-ins for the phone's services. */
import '@expo/metro-runtime';
import './page.css';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import {loadFonts} from './fonts';
import {mountApp} from './mountApp';
import {startSqlite} from './platform/sqlite';

// Skia reads the CanvasKit global when its module is evaluated, which inline requires defer to its first use.
mountApp(
  Promise.all([
    startSqlite(),
    LoadSkiaWeb({
      locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm'),
    }),
    loadFonts(),
  ]),
);
