// The widget library's own JavaScript builds the trees; only its native module is mocked.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { SYMBOL_NAMES } from '@assets/symbols';
import { PALETTES } from '@assets/theme';
import { HOUR, MIDNIGHT, OBSERVED, snapshot } from './snapshot';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'lt-LT' }],
}));

const info = { widgetName: 'WeatherWidget', widgetId: 7 };
const drawWidgetById = jest.fn();
const publish = jest.fn();
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async (name) => (name === info.widgetName ? [info] : []),
};
NativeModules.WidgetBridge = { publish };
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

// Loaded late, as it looks its native modules up at import.
const {
  publishWidget,
  registerAndroidWidget,
} = require('@platform/phone/widget/widgets');

const OPEN_APP = 'Norėdami matyti orus, atidarykite programėlę';

const propsOf = (node, type) =>
  node.type === type
    ? [node.props]
    : node.children.flatMap((child) => propsOf(child, type));

const drawn = (scheme = 'light') => {
  const tree = drawWidgetById.mock.lastCall[0][scheme];
  const lines = propsOf(tree, 'TextWidget');
  return {
    frame: tree.props,
    texts: lines.map(({ text }) => text),
    colours: [...new Set(lines.map(({ color }) => color))],
    svg: propsOf(tree, 'SvgWidget')[0]?.svgString,
  };
};

const systemRedrawsAt = async (now) => {
  jest.setSystemTime(now);
  drawWidgetById.mockClear();
  registerAndroidWidget();
  const [, provideTask] = registerHeadlessTask.mock.lastCall;
  await provideTask()({ ...info, widgetAction: 'WIDGET_UPDATE' });
};

beforeEach(async () => {
  jest.clearAllMocks();
  registerHeadlessTask.mockImplementation(() => {});
  jest.setSystemTime(OBSERVED);
  await AsyncStorage.clear();
});

const onIos = () => {
  test('the snapshot goes to the bridge as JSON, and none as "null"', async () => {
    await publishWidget(snapshot);
    await publishWidget(null);
    expect(publish.mock.calls).toEqual([[JSON.stringify(snapshot)], ['null']]);
  });

  test("Android's widget is not registered", () => {
    registerAndroidWidget();
    expect(registerHeadlessTask).not.toHaveBeenCalled();
  });
};

const onAndroid = () => {
  test.each(['light', 'dark'])(
    'fresh weather is drawn at once in %s',
    async (scheme) => {
      await publishWidget(snapshot);
      const { colours } = PALETTES[scheme];
      expect(drawn(scheme)).toMatchObject({
        frame: {
          backgroundColor: colours.page,
          clickAction: 'OPEN_APP',
          accessibilityLabel: 'Šiauliai, −3°, Snow, −6° … −1°, 14:00',
        },
        texts: ['Šiauliai', '−3°', '−6° … −1°', '14:00'],
        colours: [colours.title],
      });
    }
  );

  test('it goes grey past three hours, symbol and all', async () => {
    const { title, old } = PALETTES.light.colours;
    await publishWidget(snapshot);
    await systemRedrawsAt(OBSERVED + 3 * HOUR);
    expect(drawn().colours).toEqual([title]);

    await systemRedrawsAt(OBSERVED + 3 * HOUR + 1);
    expect(drawn().colours).toEqual([old]);
    expect(new Set(drawn().svg.match(/#[0-9A-F]{6}/g))).toEqual(new Set([old]));
  });

  test('the next day it drops the range and dates its time', async () => {
    await publishWidget(snapshot);
    await systemRedrawsAt(MIDNIGHT);
    expect(drawn().texts).toEqual(['Šiauliai', '−3°', '6 Jan 14:00']);
  });

  test('it does without a symbol and a range', async () => {
    await publishWidget({
      ...snapshot,
      symbol: null,
      condition: null,
      range: null,
    });
    expect(drawn()).toMatchObject({
      texts: ['Šiauliai', '−3°', '14:00'],
      svg: undefined,
    });
  });

  test('every symbol becomes an SVG with all its values', async () => {
    for (const symbol of SYMBOL_NAMES) {
      await publishWidget({ ...snapshot, symbol });
      expect(drawn().svg).toMatch(/^<svg .*<path .*<\/svg>$/);
      expect(drawn().svg).not.toContain('undefined');
    }
  });

  test.each([
    ['nothing published', async () => {}],
    ['no weather', () => publishWidget(null)],
    ['another version', () => publishWidget({ ...snapshot, version: 2 })],
    [
      'a damaged snapshot',
      () => AsyncStorage.setItem('widget:snapshot', '{"ver'),
    ],
  ])('with %s it says to open the app', async (_, arrange) => {
    await arrange();
    await systemRedrawsAt(OBSERVED);
    expect(drawn()).toMatchObject({
      texts: [OPEN_APP],
      frame: { clickAction: 'OPEN_APP' },
    });
  });
};

(Platform.OS === 'ios' ? onIos : onAndroid)();
