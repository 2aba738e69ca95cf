/** The entry point of one previewed phone: the real app with browser stand-ins. */
import './browserPatches';
import {AppRegistry} from 'react-native';
import {App} from '../../src/App';
import {createFakeDevice} from '../standIns/fakeDevice';
import {createBrowserServices} from './browserServices';
import {options} from './options';
import {reloadOnEdit} from './reloadOnEdit';

const device = createFakeDevice({
  languageCode: navigator.language.slice(0, 2),
  ...options.deviceState,
});
const services = createBrowserServices(device);
window.device = device;

AppRegistry.registerComponent('Kyytitori', () => () => (
  <App services={services} />
));
AppRegistry.runApplication('Kyytitori', {
  rootTag: document.getElementById('root'),
});

if (__DEV__) {
  reloadOnEdit();
}
