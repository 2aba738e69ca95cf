import {render} from '@testing-library/react-native';
import {Pressable, Text, TextInput, View} from 'react-native';
import {Icon} from '../../src/components/Icon';
import {renderThemed} from './renderThemed';
import {findScreenDefects} from './screenDefects';

const findDefects = element => findScreenDefects(render(element).toJSON());

test('finds a control with no role', () => {
  expect(findDefects(<Pressable aria-label="Send" />)).toEqual([
    '<View> control "Send" has no role',
  ]);
});

test('finds pressable text with no role', () => {
  expect(findDefects(<Text onPress={jest.fn()}>Terms</Text>)).toEqual([
    '<Text> control "Terms" has no role',
  ]);
});

test('finds an input with no label', () => {
  expect(findDefects(<TextInput />)).toEqual([
    '<TextInput> control has no label',
  ]);
});

test('finds text outside <Text>', () => {
  expect(findDefects(<View> </View>)).toEqual([
    '<View> has text outside <Text>: " "',
  ]);
});

test('accepts a button that its text names', () => {
  expect(
    findDefects(
      <Pressable role="button">
        <Text>Send</Text>
      </Pressable>,
    ),
  ).toEqual([]);
});

test('fails a test that renders a button with only an icon', async () => {
  const button = (
    <Pressable role="button">
      <Icon name="close" />
    </Pressable>
  );

  await expect(renderThemed(button)).rejects.toThrow('control has no label');
});
