/** The entry point of debug builds: the native services, against the server of `npm run dev`. */
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createDevServices} from './phoneServices';

const services = createDevServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
