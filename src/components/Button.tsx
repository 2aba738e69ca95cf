import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import {radii, sizes, spacing, type ColorName} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

/** Keeps a pinned button from covering a small screen. */
const MAX_FONT_SCALE = 1.5;

type Variant = 'primary' | 'secondary' | 'danger' | 'link' | 'dangerLink';

const VARIANTS: Record<Variant, {fill?: ColorName; color: ColorName}> = {
  primary: {fill: 'primary', color: 'onPrimary'},
  secondary: {fill: 'inset', color: 'text'},
  danger: {fill: 'errorFill', color: 'onFill'},
  link: {color: 'accent'},
  dangerLink: {color: 'error'},
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Variant;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  /** Shares the width of its row. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  fill,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const {colors} = useTheme();
  const look = VARIANTS[variant];
  const color = disabled ? 'secondary' : look.color;
  const backgroundColor = look.fill && colors[disabled ? 'inset' : look.fill];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        look.fill && styles.filled,
        fill && styles.fill,
        {backgroundColor},
        style,
      ]}
      {...props}>
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <>
          {icon && <Icon name={icon} color={color} size={18} />}
          <Text
            variant={look.fill ? 'heading' : 'label'}
            color={color}
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} color={color} />}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  filled: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  fill: {flexGrow: 1, flexShrink: 1},
});
