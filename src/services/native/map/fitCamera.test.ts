import {fitCamera} from './fitCamera';

const SIZE = {width: 384, height: 800};
const NO_PADDING = {top: 0, bottom: 0};
const HELSINKI = {lat: 60.17, lng: 24.94};
const TAMPERE = {lat: 61.5, lng: 23.77};

function fitPoints(points, options = {}) {
  return fitCamera({points, padding: NO_PADDING, ...options}, SIZE);
}

test('centres one point at the given zoom', () => {
  expect(fitPoints([HELSINKI], {zoom: 12})).toEqual({
    center: {lat: expect.closeTo(60.17), lng: expect.closeTo(24.94)},
    zoom: 12,
  });
});

test('fits points between the side margins', () => {
  // At zoom 7, 256 points span 360 / 256 degrees.
  const east = {lat: HELSINKI.lat, lng: HELSINKI.lng + 360 / 256};

  expect(fitPoints([HELSINKI, east]).zoom).toBeCloseTo(7);
});

test('zooms out by one level when the sheet halves the height', () => {
  const points = [HELSINKI, {...HELSINKI, lat: 61}];
  const padding = {top: 36, bottom: 300};

  expect(fitPoints(points, {padding}).zoom).toBeCloseTo(
    fitPoints(points).zoom - 1,
  );
});

test('does not zoom in further for points that almost coincide', () => {
  const taxi = {...HELSINKI, lat: HELSINKI.lat + 0.00001};

  expect(fitPoints([HELSINKI, taxi]).zoom).toBe(14.5);
});

test('stays valid when the sheet covers the whole map', () => {
  const padding = {top: 100, bottom: 800};

  expect(fitPoints([HELSINKI, TAMPERE], {padding}).zoom).toBeGreaterThan(1);
});
