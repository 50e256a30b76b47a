import {AppRegistry, NativeModules, Platform} from 'react-native';
import {flushPromises} from '../../../../test/support/nativeEvents';
import {createTestPlatform} from '../../../../test/support/testPlatform';
import {darkTheme, lightTheme} from '../../../styles/theme';

const createEntry = (startDate, personalDayTotal) => ({
  startDate,
  day: {personal: personalDayTotal, business: '¥1'},
  week: {personal: '¥2', business: '¥3'},
  month: {personal: '¥4', business: '¥5'},
});

const SNAPSHOT = {
  title: 'Riyadh',
  url: 'tallygoose://chat/ledger',
  labels: {
    day: 'Today',
    week: 'This week',
    month: 'This month',
    personal: 'Personal',
    business: 'Business',
  },
  entries: [
    createEntry('2027-01-06', '¥60'),
    createEntry('2027-01-07', '¥70'),
    createEntry('2027-01-08', '¥0'),
  ],
};

describe('on Android', () => {
  // Only the library's native module is replaced, so that it converts our components for real.
  const WIDGET_INFO = {
    widgetName: 'Spending',
    widgetId: 1,
    width: 320,
    height: 110,
  };
  const drawWidgetById = jest.fn();
  const registerHeadlessTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation();
  const getDrawnTrees = () => drawWidgetById.mock.lastCall[0];
  const collectTexts = ({props, children}) =>
    props.text ? [props.text] : children.flatMap(collectTexts);

  function startApp(platform) {
    jest.replaceProperty(Platform, 'OS', 'android');
    NativeModules.AndroidWidget = {
      getWidgetInfo: async () => [WIDGET_INFO],
      drawWidgetById,
    };
    return require('./androidWidgets').createAndroidWidgets(platform);
  }

  async function runUpdateTask(width = WIDGET_INFO.width) {
    const getTask = registerHeadlessTask.mock.lastCall[1];
    await getTask()({...WIDGET_INFO, width, widgetAction: 'WIDGET_UPDATE'});
    return collectTexts(getDrawnTrees().light).join(' ');
  }

  it('draws a published snapshot in both themes, as a link to Chat', async () => {
    await startApp(createTestPlatform()).publishSnapshot(SNAPSHOT);
    await flushPromises();

    const {light, dark} = getDrawnTrees();
    expect(light.props).toMatchObject({
      backgroundColor: lightTheme.colors.header,
      clickAction: 'OPEN_URI',
      clickActionData: {uri: SNAPSHOT.url},
      accessibilityLabel: expect.stringContaining(
        'Riyadh. Today, Personal ¥70, Business ¥1.',
      ),
    });
    expect(dark.props.backgroundColor).toBe(darkTheme.colors.header);
  });

  it.each([140, 320])(
    'shows all six totals at a width of %d dp',
    async width => {
      await startApp(createTestPlatform()).publishSnapshot(SNAPSHOT);

      expect(await runUpdateTask(width)).toBe(
        'Riyadh Personal Business Today ¥70 ¥1 This week ¥2 ¥3 This month ¥4 ¥5',
      );
    },
  );

  it.each([140, 320])(
    'fits the minimum height at a width of %d dp',
    async width => {
      function measureHeight({props, children}) {
        if ('text' in props) {
          return props.height ?? props.fontSize * 1.4;
        }
        const childHeights = children.map(measureHeight);
        const contentHeight =
          props.orientation === 'HORIZONTAL'
            ? Math.max(...childHeights)
            : childHeights.reduce((sum, height) => sum + height);
        return contentHeight + 2 * (props.padding?.top ?? 0);
      }
      await startApp(createTestPlatform()).publishSnapshot(SNAPSHOT);
      await runUpdateTask(width);

      expect(measureHeight(getDrawnTrees().light)).toBeLessThanOrEqual(
        WIDGET_INFO.height,
      );
    },
  );

  it.each([
    ['2027-01-07T23:59:59+03:00', 180, '¥70'],
    ['2027-01-08T00:00:00+03:00', 180, '¥0'],
    ['2027-01-07T20:00:00+03:00', 480, '¥0'],
    ['2027-01-07T09:30:00+03:00', -480, '¥60'],
    ['2027-06-01T00:00:00+03:00', 180, '¥0'],
    ['2026-12-01T00:00:00+03:00', 180, '¥60'],
  ])(
    'after a restart at %s with UTC offset %d, shows %s for today',
    async (instant, utcOffsetMinutes, expectedTotal) => {
      const platform = createTestPlatform();
      await startApp(platform).publishSnapshot(SNAPSHOT);
      Object.assign(platform.clock, {
        time: Date.parse(instant),
        utcOffsetMinutes,
      });
      startApp(platform);

      expect(await runUpdateTask()).toContain(`Today ${expectedTotal} `);
    },
  );

  it("replaces the totals with a prompt in the device's language when there is no ledger", async () => {
    const widgets = startApp(createTestPlatform({languageTag: 'zh-Hans-CN'}));
    await widgets.publishSnapshot(SNAPSHOT);
    await widgets.publishSnapshot(null);

    expect(await runUpdateTask()).toBe('打开鸿雁账，支出就会显示在这里。');
  });
});

describe('on iOS', () => {
  it("updates the App Group's defaults before it reloads the widgets", async () => {
    const defaults = new Map();
    const reloadedValues = [];
    globalThis.expo.modules.ExtensionStorage = {
      setString: (key, value, groupId) =>
        defaults.set(`${groupId}/${key}`, value),
      remove: (key, groupId) => defaults.delete(`${groupId}/${key}`),
      reloadWidget: () =>
        reloadedValues.push(defaults.get('group.app/widgetSnapshot')),
    };
    const widgets = require('./iosWidgets').createIosWidgets('group.app');
    await widgets.publishSnapshot(SNAPSHOT);
    await widgets.publishSnapshot(null);

    expect(reloadedValues).toEqual([JSON.stringify(SNAPSHOT), undefined]);
  });
});
