import type {FakeDevice} from '../standIns/fakeDevice';

const parameters = new URLSearchParams(location.search);

/** The query parameters of the preview's pages. */
export const options = {
  apiUrl: parameters.get('api') ?? `http://${location.hostname}:8000`,
  /** Separates the storage of phones on the same origin. */
  phoneName: parameters.get('name') ?? 'phone',
  fontScale: Number(parameters.get('fontScale') ?? 1),
  /** Software rendering of the map is slow, so only screenshots and people get its geography. */
  hasGeography: parameters.get('geography') !== 'false',
  deviceState: JSON.parse(parameters.get('state') ?? '{}') as Partial<
    FakeDevice['state']
  >,
};

declare global {
  interface Window {
    /** The page's phone, for the preview's controls and for Playwright. */
    device?: FakeDevice;
    maplibre: typeof import('maplibre-gl');
  }
}
