import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {readApiUrl} from './src/services/native/config';
import {createNativeServices} from './src/services/native/createNativeServices';

const services = createNativeServices(readApiUrl());

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
