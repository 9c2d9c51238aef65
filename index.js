import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createPhonePlatform } from '@platform/phone';
import { registerBackgroundTask } from '@platform/phone/backgroundTask';
import { registerAndroidWidget } from '@platform/phone/widget/widgets';
import { startRuntime } from '@store/runtime';
import { App } from './App';
import { name } from './app.json';

const runtime = startRuntime(createPhonePlatform());
const Root = () => <App runtime={runtime} />;
const backgroundTask = registerBackgroundTask(runtime.keepUpInBackground);

AppRegistry.registerComponent(name, () => {
  backgroundTask.appOpened();
  return Root;
});
registerAndroidWidget();
