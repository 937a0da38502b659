import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { push } from './src/utils/device/push';

push.handleInBackground();
AppRegistry.registerComponent(name, () => App);
