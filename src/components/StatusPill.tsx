import {StyleSheet} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useTheme} from '../theme/ThemeContext';
import {floatingShadow, radii, spacing, type ColorName} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface StatusPillProps {
  message: string;
  icon: IconName;
  fill: ColorName;
}

export function StatusPill({message, icon, fill}: StatusPillProps) {
  const {colors} = useTheme();
  return (
    <Animated.View
      entering={FadeInUp}
      role="alert"
      accessible
      style={[styles.pill, {backgroundColor: colors[fill]}]}>
      <Icon name={icon} size={16} color="onFill" />
      <Text variant="chip" color="onFill" maxFontSizeMultiplier={1.4}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    boxShadow: floatingShadow,
  },
});
