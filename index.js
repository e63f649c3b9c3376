// Polyfills for what Hermes lacks. They load before the libraries that use
// them.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import './src/device/native/textDecoderPolyfill';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDevice } from './src/device/native/createNativeDevice';

const device = createNativeDevice();

function PhoneApp() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
