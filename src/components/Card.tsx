import type {PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyleHook} from '../theme/ThemeContext';
import {radii, spacing} from '../theme/tokens';
import {Touchable} from './Touchable';

interface CardProps extends PropsWithChildren {
  variant?: 'outlined' | 'inset';
  onPress?: () => void;
  /** Replaces the card's text for screen readers. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  variant = 'outlined',
  onPress,
  label,
  style,
  children,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(colors => ({
  card: {gap: spacing.md},
  outlined: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  inset: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  divider: {height: 1, backgroundColor: colors.border},
}));
