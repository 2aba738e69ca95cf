import {AccessibilityInfo} from 'react-native';
import {renderThemed} from '../../dev/jest/renderThemed';
import {TextField} from './TextField';

test('reads its error to screen reader users', async () => {
  await renderThemed(<TextField label="Name" error="Required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Required',
  );
});
