import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createPhonePlatform } from '@platform/phone';
import { registerBackgroundTask } from '@platform/phone/backgroundTask';
import { registerAndroidWidget } from '@platform/phone/widget/widgets';
import { startRuntime } from '@store/runtime';
import { App } from './App';
import { name } from './app.json';

const { appOpened } = registerBackgroundTask(() =>
  runtime.keepUpInBackground()
);
const runtime = startRuntime(createPhonePlatform(appOpened));
const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(name, () => Root);
registerAndroidWidget();
