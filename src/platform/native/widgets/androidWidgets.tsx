import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import {i18n} from '../../../i18n';
import {resolveLocale} from '../../../i18n/resolveLocale';
import {darkTheme, lightTheme, type Theme} from '../../../styles/theme';
import {getToday} from '../../../utils/getToday';
import type {PlatformServices} from '../../index';
import {
  getCurrentEntry,
  type HomeScreenWidgets,
  type WidgetSnapshot,
} from '../../widgets';
import {EmptyWidget, SpendingWidget} from './SpendingWidget';

/** The name under which app.config.ts declares the widget. */
const WIDGET_NAME = 'Spending';
const SNAPSHOT_KEY = 'widgetSnapshot';

/** Also registers the task that draws the widget while the app is closed, so call it when the bundle loads. */
export function createAndroidWidgets({
  clock,
  keyValueStorage,
  languageTag,
}: Pick<
  PlatformServices,
  'clock' | 'keyValueStorage' | 'languageTag'
>): HomeScreenWidgets {
  const t = i18n.getFixedT(resolveLocale(null, languageTag));

  async function renderStoredSnapshot({
    width,
    height,
  }: WidgetInfo): Promise<WidgetRepresentation> {
    const snapshot: WidgetSnapshot | null = JSON.parse(
      (await keyValueStorage.getItem(SNAPSHOT_KEY)) ?? 'null',
    );
    const renderTheme = (theme: Theme) =>
      snapshot ? (
        <SpendingWidget
          theme={theme}
          width={width}
          height={height}
          snapshot={snapshot}
          entry={getCurrentEntry(snapshot, getToday(clock))}
        />
      ) : (
        <EmptyWidget theme={theme} message={t('native.emptyWidget')} />
      );
    return {light: renderTheme(lightTheme), dark: renderTheme(darkTheme)};
  }

  registerWidgetTaskHandler(async ({widgetInfo, renderWidget}) =>
    renderWidget(await renderStoredSnapshot(widgetInfo)),
  );

  return {
    async publishSnapshot(snapshot) {
      await keyValueStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: renderStoredSnapshot,
      });
    },
  };
}
