/** The browser entry: the production app with browser implementations and stand-ins for the phone's services. */
import '@expo/metro-runtime';
import './page.css';
import {loadFonts} from './fonts';
import {mountApp} from './mountApp';
import {downloadSkia} from './platform/skia';
import {startSqlite} from './platform/sqlite';

startSqlite();
mountApp(loadFonts());
downloadSkia();
