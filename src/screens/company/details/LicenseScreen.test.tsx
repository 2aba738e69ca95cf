import {screen} from '@testing-library/react-native';
import {Refusal} from '../../../../dev/fakeServer/fakeRouter';
import {buildCompany} from '../../../../dev/fakeServer/records/companies';
import {renderAdmin} from '../../../../dev/jest/accountScenarios';
import {pressControl, pressText} from '../../../../dev/jest/interactions';

const LICENSE_PATH = '/companies/{company_id}/license';
const FILE = {name: 'lupa.pdf', size: 2000, formValue: new Blob(['%PDF'])};

async function renderLicense(pickedFile, hasLicenseFile = false) {
  const app = await renderAdmin({detail: buildCompany({hasLicenseFile})});
  app.device.state.pickedFile = pickedFile;
  await pressText('Taxi licence');
  return app;
}

test('uploads the picked file', async () => {
  await renderLicense(FILE);

  await pressControl('Choose a file');

  expect(screen.getByText('We have your licence')).toBeOnTheScreen();
});

test('sends nothing when the picker is cancelled', async () => {
  const {server} = await renderLicense(null);

  await pressControl('Choose a file');

  expect(server.getRequests('post', LICENSE_PATH)).toEqual([]);
});

test('refuses a file above 10 MB before uploading it', async () => {
  const {server} = await renderLicense({...FILE, size: 10 * 1024 * 1024 + 1});

  await pressControl('Choose a file');

  expect(screen.getByText(/^The file is too large/)).toBeOnTheScreen();
  expect(server.getRequests('post', LICENSE_PATH)).toEqual([]);
});

test('names the accepted types when the server refuses the content', async () => {
  const {server} = await renderLicense(FILE);
  server.failNext(
    'post',
    LICENSE_PATH,
    new Refusal(422, 'license_file_invalid'),
  );

  await pressControl('Choose a file');

  expect(screen.getByText('Choose a PDF, JPEG or PNG file.')).toBeOnTheScreen();
});

test('opens the stored file', async () => {
  const {device} = await renderLicense(null, true);

  await pressControl('Open the file');

  expect(device.log.shared).toEqual(['taxi-licence.pdf']);
});

test('names a stored photo after its type', async () => {
  const {server, device} = await renderLicense(null, true);
  server.handle(
    'get',
    '/companies/{company_id}/license',
    () => new Blob(['png'], {type: 'image/png'}),
  );

  await pressControl('Open the file');

  expect(device.log.shared).toEqual(['taxi-licence.png']);
});
