import {screen} from '@testing-library/react-native';
import {
  buildFieldRefusal,
  Refusal,
} from '../../../../dev/fakeServer/fakeRouter';
import {buildVehicle} from '../../../../dev/fakeServer/records/trips';
import {renderAdmin} from '../../../../dev/jest/accountScenarios';
import {
  pressControl,
  pressText,
  replaceText,
} from '../../../../dev/jest/interactions';

const VEHICLES_PATH = '/companies/{company_id}/vehicles';

async function renderNewVehicle() {
  const app = await renderAdmin();
  await pressText('Vehicles');
  await pressControl('Add vehicle');
  await replaceText('Plate number', 'ABC-123');
  await replaceText('Make and model', 'Mercedes Vito');
  return app;
}

async function renderVehicle() {
  const app = await renderAdmin({vehicles: [buildVehicle()]});
  await pressText('Vehicles');
  await pressText('KTX-482');
  return app;
}

test('lists a new vehicle with its seats and features', async () => {
  await renderNewVehicle();
  await pressControl('Passenger seats: more');
  await pressText('Wheelchair access');

  await pressControl('Save vehicle');

  expect(screen.getByRole('button', {name: /ABC-123/})).toHaveTextContent(
    /Mercedes Vito · 5 seats.*Wheelchair access/,
  );
});

test.each([
  [buildFieldRefusal('plate', 'plate_invalid'), /^Enter letters and then/],
  [new Refusal(409, 'plate_taken'), /already has a vehicle/],
])('shows %s beside the plate', async (refusal, message) => {
  const {server} = await renderNewVehicle();
  server.failNext('post', VEHICLES_PATH, refusal);

  await pressControl('Save vehicle');

  expect(screen.getByHintText(message)).toHaveDisplayValue('ABC-123');
});

test('saves changed features', async () => {
  const {server} = await renderVehicle();
  await pressText('Child seat');

  await pressControl('Save');

  expect(server.company.vehicles[0].features).toEqual(['childSeat']);
});

test('removes a vehicle after confirmation', async () => {
  await renderVehicle();
  await pressControl('Remove vehicle');

  await pressControl('Remove');

  expect(screen.getByText('No vehicles yet')).toBeOnTheScreen();
});

test('says why a vehicle on a trip cannot be removed', async () => {
  const {server} = await renderVehicle();
  server.failNext(
    'delete',
    `${VEHICLES_PATH}/{vehicle_id}`,
    new Refusal(409, 'vehicle_in_use'),
  );
  await pressControl('Remove vehicle');

  await pressControl('Remove');

  expect(screen.getByText(/has an unfinished trip/)).toBeOnTheScreen();
});
