import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { getLocales } from 'react-native-localize';
import * as v from 'valibot';
import { translatorFor } from '@i18n/index';
import { WidgetSnapshot } from '@domain/widgetSnapshot';
import { languageFor } from '@domain/wording/language';
import { parseJson } from '@utils/json';
import { reportedAs } from '../failures';
import WidgetBridge from '../specs/NativeWidgetBridge';
import { AndroidWidget } from './AndroidWidget';

const SNAPSHOT_KEY = 'widget:snapshot';
// The receiver's class name in AndroidManifest.xml.
const ANDROID_WIDGET = 'WeatherWidget';

const bothSchemes = (snapshot: WidgetSnapshot | null) => {
  const t = translatorFor(languageFor(getLocales()[0]?.languageTag));
  const props = { snapshot, openAppText: t('widget.openApp'), now: Date.now() };
  return {
    light: <AndroidWidget {...props} scheme="light" />,
    dark: <AndroidWidget {...props} scheme="dark" />,
  };
};

export const publishWidget = async (snapshot: WidgetSnapshot | null) => {
  const json = JSON.stringify(snapshot);
  if (Platform.OS === 'ios') {
    WidgetBridge?.publish(json);
    return;
  }
  await AsyncStorage.setItem(SNAPSHOT_KEY, json);
  await requestWidgetUpdate({
    widgetName: ANDROID_WIDGET,
    renderWidget: () => bothSchemes(snapshot),
  });
};

/** Redraws from the stored snapshot when Android asks, so that it ages. */
export const registerAndroidWidget = () => {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    const stored = parseJson(
      await AsyncStorage.getItem(SNAPSHOT_KEY).catch(
        reportedAs('read the widget', null)
      )
    );
    renderWidget(bothSchemes(v.is(WidgetSnapshot, stored) ? stored : null));
  });
};
