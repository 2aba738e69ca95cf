import '../../../dev/jest/nativeLibraries';
import Config from 'react-native-config';
import {readApiUrl, readMapboxToken} from './config';

test('removes spaces and a trailing slash from API_URL', () => {
  Config.API_URL = ' https://api.example.com/ ';

  expect(readApiUrl()).toBe('https://api.example.com');
});

test.each([
  'http://api.example.com',
  'http://localhost:8000',
  'api.example.com',
  'https://',
  '',
  undefined,
])('refuses the API_URL %p', apiUrl => {
  Config.API_URL = apiUrl;

  expect(readApiUrl).toThrow('API_URL in .env must be an https:// address');
});

test('treats an empty Mapbox token as missing', () => {
  Config.MAPBOX_ACCESS_TOKEN = '';

  expect(readMapboxToken()).toBeUndefined();
});
