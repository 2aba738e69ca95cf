import '../../../dev/jest/nativeLibraries';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {user} from '../../../dev/jest/renderApp';
import {renderThemed} from '../../../dev/jest/renderThemed';
import {TimePicker} from './TimePicker';

/** Returns the props of the wheel on iOS, and of the dialog on Android. */
async function openPicker(onChange = jest.fn()) {
  await renderThemed(
    <TimePicker label="Time" value="03:30" onChange={onChange} />,
  );
  if (Platform.OS === 'ios') {
    return screen.getByLabelText('Time').props;
  }
  await user.press(screen.getByRole('button', {name: 'Time: 03:30'}));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('shows the time in a zone without offset', async () => {
  expect(await openPicker()).toMatchObject({
    timeZoneName: 'GMT',
    value: new Date('2000-01-01T03:30:00Z'),
  });
});

test('uses a 24-hour clock', async () => {
  expect(await openPicker()).toMatchObject(
    Platform.select({ios: {locale: 'en-GB'}, android: {is24Hour: true}}),
  );
});

test('reports the picked time as HH:mm', async () => {
  const onChange = jest.fn();
  const picker = await openPicker(onChange);

  picker.onValueChange({}, new Date('2000-01-01T00:05:00Z'));

  expect(onChange).toHaveBeenCalledWith('00:05');
});
