import Config from 'react-native-config';

/** Throws unless API_URL is an https:// address, so that no token travels unencrypted. */
export function readApiUrl(): string {
  const apiUrl = Config.API_URL?.trim() ?? '';
  if (!/^https:\/\/[^\s/]+/.test(apiUrl)) {
    throw new Error(
      `API_URL in .env must be an https:// address, but is "${apiUrl}"`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

export function readMapboxToken(): string | undefined {
  return Config.MAPBOX_ACCESS_TOKEN?.trim() || undefined;
}
