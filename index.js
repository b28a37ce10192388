import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createRuntime } from './src/createRuntime';
import { createNativeServices } from './src/native/createNativeServices';
import { SystemDateTimePicker } from './src/native/SystemDateTimePicker';

// The runtime starts at module scope, because a notification action or a voice
// request starts JavaScript without mounting a component.
const runtime = createRuntime(createNativeServices());

function Root() {
  return <App runtime={runtime} DateTimePicker={SystemDateTimePicker} />;
}

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.registerHeadlessTask(
  'JotbellSync',
  () => runtime.runBackgroundSync,
);
