import {screen} from '@testing-library/react-native';
import {renderProfile} from '../../dev/jest/accountScenarios';
import {pressControl, replaceText} from '../../dev/jest/interactions';

async function renderForm() {
  await renderProfile();
  await pressControl('Edit profile');
}

async function goBackFromEditedForm() {
  await renderForm();
  await replaceText('Name', 'Aino Laine');
  await pressControl('Back');
}

test('closes an unchanged form without a question', async () => {
  await renderForm();

  await pressControl('Back');

  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});

test('keeps typed input when the user chooses to keep editing', async () => {
  await goBackFromEditedForm();

  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aino Laine');
});

test('closes when the user chooses to discard typed input', async () => {
  await goBackFromEditedForm();

  await pressControl('Discard');

  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});
