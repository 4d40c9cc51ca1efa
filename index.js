import 'react-native-get-random-values';
import './src/native/pluralRules';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createPhoneServices } from './src/native';
import { registerHeadlessTask } from './src/native/background';
import { createApp } from './src/sync/createApp';

const app = createApp(createPhoneServices());
const Root = () => <App app={app} />;

AppRegistry.registerComponent(name, () => Root);
registerHeadlessTask(() => app.runInBackground());

// Not in App: iOS launches the app for a background refresh without any screen.
void app.start();
