import '../../../../dev/jest/nativeLibraries';
import {Camera, setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {fireEvent, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {advanceTime} from '../../../../dev/jest/renderApp';
import {renderThemed} from '../../../../dev/jest/renderThemed';
import {MapboxMapView} from './MapboxMapView';
import {setUpMapView} from './setUpMapView';

const PICKUP = {lat: 60, lng: 24};
const CAMERA = {points: [PICKUP], padding: {top: 80, bottom: 300}};

function getProps(type) {
  return screen.UNSAFE_getByType(type).props;
}

function buildMap(props = {}) {
  return <MapboxMapView camera={CAMERA} {...props} />;
}

function buildTaxiMap(lng) {
  const taxi = {id: 'taxi', position: {lat: 60, lng}, content: <View />};
  return buildMap({markers: [{...taxi, isMoving: true}]});
}

async function renderMap(element = buildMap(), theme = 'light') {
  await renderThemed(element, theme);
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 390, height: 800}},
  });
}

function moveCamera(center, isGestureActive) {
  getProps('MapView').onCameraChanged({
    properties: {center},
    gestures: {isGestureActive},
  });
}

test('is blank without a token', async () => {
  const MapView = setUpMapView(undefined);

  await renderThemed(<MapView camera={CAMERA} />);

  expect(screen.toJSON()).toBeNull();
  expect(setAccessToken).not.toHaveBeenCalled();
});

test('turns telemetry off once the token is set', async () => {
  setUpMapView('pk.token');
  expect(setTelemetryEnabled).not.toHaveBeenCalled();

  await advanceTime();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test.each(['light', 'dark'])('uses the %s style', async theme => {
  await renderMap(buildMap(), theme);

  expect(getProps('MapView').styleURL).toContain(theme);
});

test('keeps the logo and the attribution above the sheet', async () => {
  await renderMap();

  expect(getProps('MapView')).toMatchObject({
    logoPosition: {bottom: 308},
    attributionPosition: {bottom: 308},
  });
});

test('centres the camera between the top bar and the sheet', async () => {
  await renderMap();

  expect(Camera.setCamera.mock.lastCall[0]).toMatchObject({
    centerCoordinate: [expect.closeTo(24), expect.closeTo(60)],
    padding: {paddingTop: 80, paddingBottom: 300},
  });
});

test('leaves the camera alone while its object is the same', async () => {
  await renderMap();

  screen.rerender(buildTaxiMap(25));

  expect(Camera.setCamera).toHaveBeenCalledTimes(1);
});

test('applies a new camera object with equal values', async () => {
  await renderMap();

  screen.rerender(buildMap({camera: {...CAMERA}}));

  expect(Camera.setCamera).toHaveBeenCalledTimes(2);
});

test('draws the route with longitudes first', async () => {
  await renderMap(buildMap({route: [PICKUP, {lat: 61, lng: 23}]}));

  expect(getProps('ShapeSource').shape.coordinates).toEqual([
    [24, 60],
    [23, 61],
  ]);
});

test.each([
  [500, 24.5],
  [1_100, 25],
])('after %i ms a moving marker is at longitude %d', async (delayMs, lng) => {
  await renderMap(buildTaxiMap(24));

  screen.rerender(buildTaxiMap(25));
  await advanceTime(delayMs);

  expect(getProps('MarkerView').coordinate).toEqual([
    expect.closeTo(lng, 1),
    60,
  ]);
});

test('reports the centre once, where the momentum of a gesture ends', async () => {
  const onCenterChange = jest.fn();
  await renderMap(buildMap({onCenterChange}));

  moveCamera([24.1, 60.1], true);
  moveCamera([24.2, 60.2], false);
  await advanceTime(300);

  expect(onCenterChange.mock.calls).toEqual([[{lat: 60.2, lng: 24.2}]]);
});

test('does not report a camera movement without a gesture', async () => {
  const onCenterChange = jest.fn();
  await renderMap(buildMap({onCenterChange}));

  moveCamera([24.1, 60.1], false);
  await advanceTime(300);

  expect(onCenterChange).not.toHaveBeenCalled();
});
