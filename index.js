// Hermes has no crypto.getRandomValues, which UUIDs and the storage key need.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {App} from './App';
import {name as appName} from './app.json';
import {createRootComponent} from './src/native/createRootComponent';

const Root = createRootComponent(App);

AppRegistry.registerComponent(appName, () => Root);
