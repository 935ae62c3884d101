// Must be first: it defines crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import * as appState from './src/native/appState';
import {createBleManager} from './src/native/bluetooth';
import {openRealm} from './src/native/database';
import * as device from './src/native/device';
import * as haptics from './src/native/haptics';
import * as network from './src/native/network';
import * as permissions from './src/native/permissions';
import {createLightTransport} from './src/transport/lightTransport';

const services = {
  openRealm,
  lightTransport: createLightTransport({
    createBleManager,
    fetch: (url, options) => fetch(url, options),
  }),
  permissions,
  network,
  appState,
  haptics,
  device,
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
