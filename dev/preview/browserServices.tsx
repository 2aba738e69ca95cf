import {AxiosError, getAdapter, type AxiosAdapter} from 'axios';
import {createServerAddressSearch} from '../../src/services/addressSearch';
import {createNetworkTransport} from '../../src/services/transport';
import type {
  FileService,
  KeyValueStorage,
  Services,
  TimePickerProps,
} from '../../src/services/types';
import {useTheme} from '../../src/theme/ThemeContext';
import {fonts, radii} from '../../src/theme/tokens';
import type {FakeDevice} from '../standIns/fakeDevice';
import {BrowserMapView} from './map/BrowserMapView';
import {options} from './options';

const TOKEN_KEY = 'token';
// A text input, because Chromium's time input shows AM and PM in an English browser.
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(`${options.phoneName}:${key}`),
  setItem: async (key, value) =>
    localStorage.setItem(`${options.phoneName}:${key}`, value),
  removeItem: async key =>
    localStorage.removeItem(`${options.phoneName}:${key}`),
};

const files: FileService = {
  pickDocument: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: '.pdf,.jpg,.jpeg,.png',
      });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? {name: file.name, size: file.size, formValue: file} : null,
        );
      };
      input.click();
    }),
  shareFile: async ({fileName, content}) => {
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(content),
      download: fileName,
    }).click();
  },
};

function BrowserTimePicker({value, label, onChange}: TimePickerProps) {
  const {colors} = useTheme();
  const style = {
    padding: 12,
    border: 'none',
    borderRadius: radii.control,
    background: colors.inset,
    color: colors.text,
    font: `22px ${fonts.bold}`,
  };
  return (
    <input
      aria-label={label}
      defaultValue={value}
      style={style}
      onChange={({target}) =>
        TIME_PATTERN.test(target.value) && onChange(target.value)
      }
    />
  );
}

export function createBrowserServices(device: FakeDevice): Services {
  const sendUnlessOffline: AxiosAdapter = config =>
    device.state.isConnected
      ? getAdapter('xhr')(config)
      : Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));

  return {
    ...device.services,
    storage,
    tokenStore: {
      getToken: () => storage.getItem(TOKEN_KEY),
      setToken: token => storage.setItem(TOKEN_KEY, token),
      clearToken: () => storage.removeItem(TOKEN_KEY),
    },
    files,
    transport: {
      ...createNetworkTransport(options.apiUrl),
      httpAdapter: sendUnlessOffline,
    },
    createAddressSearch: createServerAddressSearch,
    MapView: BrowserMapView,
    TimePicker: BrowserTimePicker,
  };
}
