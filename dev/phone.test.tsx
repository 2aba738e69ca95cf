import './jest/nativeLibraries';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry, DevSettings, NativeModules} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import {advanceTime} from './jest/renderApp';
import {createDevServices} from './phoneServices';
import {POSITIONS} from './standIns/positions';

function setBundleUrl(scriptURL) {
  NativeModules.SourceCode.getConstants = () => ({scriptURL});
}

function pressMenuItem(title) {
  const [, handler] = DevSettings.addMenuItem.mock.calls.find(
    ([itemTitle]) => itemTitle === title,
  );
  return handler();
}

async function launchEntryPoint(loadEntryPoint) {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  loadEntryPoint();
  const [appName, getRoot] = register.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
  await advanceTime();
  return appName;
}

beforeEach(() => {
  Object.assign(Config, {API_URL: '', DEV_STAND_INS: ''});
  setBundleUrl('http://10.0.2.2:8081/dev/phone.bundle?platform=android');
  jest.spyOn(DevSettings, 'addMenuItem').mockImplementation();
});

test('index.js starts the app in the language of the phone', async () => {
  Config.API_URL = 'https://localhost';

  const appName = await launchEntryPoint(() => require('../index'));

  expect(appName).toBe('Kyytitori');
  expect(screen.getByLabelText('Sähköposti')).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
});

test('the debug entry point starts the app without any setting', async () => {
  await launchEntryPoint(() => require('./phone'));

  expect(screen.getByLabelText('Sähköposti')).toBeOnTheScreen();
});

test.each([
  ['http://10.0.2.2:8081/dev/phone.bundle', 'http://10.0.2.2:8000'],
  ['http://localhost:8081/dev/phone.bundle', 'http://localhost:8000'],
  ['http://192.168.1.20:8081/dev/phone.bundle', 'http://192.168.1.20:8000'],
])('a bundle from %s uses the server at %s', (bundleUrl, expectedUrl) => {
  setBundleUrl(bundleUrl);

  expect(createDevServices().transport.apiUrl).toBe(expectedUrl);
});

test('API_URL takes precedence over the development server', () => {
  Config.API_URL = 'https://staging.example.com';

  expect(createDevServices().transport.apiUrl).toBe(Config.API_URL);
});

test('the developer menu moves the position stand-in', async () => {
  Config.DEV_STAND_INS = 'true';
  const {location} = createDevServices();

  pressMenuItem('Move to Tampere');

  expect(await location.getCurrentPosition()).toEqual(POSITIONS.Tampere);
});

test('the developer menu repeats the last push', async () => {
  Config.DEV_STAND_INS = 'true';
  jest.spyOn(console, 'info').mockImplementation();
  await createDevServices().notifications.display({
    id: 'newOffer-1',
    title: 'New offer',
    body: 'Compare the offers.',
    channel: {id: 'offers', name: 'Offers'},
    target: {type: 'newOffer', requestId: '1'},
  });

  await pressMenuItem('Repeat the last push');

  const {displayNotification} = NativeModules.NotifeeApiModule;
  expect(displayNotification).toHaveBeenCalledTimes(2);
});
