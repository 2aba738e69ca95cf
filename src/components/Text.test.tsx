import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {renderThemed} from '../../dev/jest/renderThemed';
import {Text} from './Text';

async function renderLongWord(fontScale) {
  Dimensions.set({window: {width: 320, height: 568, scale: 2, fontScale}});
  await renderThemed(<Text variant="hero">Cancellation</Text>);
}

test('a long word can break with a hyphen at an enlarged text size', async () => {
  await renderLongWord(2);

  expect(screen.getByText('Can\u00ADcel\u00ADla\u00ADtion')).toHaveProp(
    'android_hyphenationFrequency',
    'normal',
  );
});

test('a screen reader gets a hyphenated word whole', async () => {
  await renderLongWord(2);

  expect(screen.getByLabelText('Cancellation')).toBeOnTheScreen();
});

test('no word is hyphenated at the default text size', async () => {
  await renderLongWord(1);

  expect(screen.getByText('Cancellation')).toBeOnTheScreen();
});
