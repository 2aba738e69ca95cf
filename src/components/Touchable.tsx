import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE: ViewStyle = {opacity: 0.7};

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({style, ...props}: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
