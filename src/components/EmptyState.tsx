import {View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
import {createStyleHook} from '../theme/ThemeContext';
import {
  floatingShadow,
  radii,
  spacing,
  TONES,
  type Tone,
} from '../theme/tokens';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {getCircleStyle, IconBadge} from './IconBadge';
import {Text} from './Text';
import {Skyline} from './illustrations/Skyline';
import {Taxi} from './illustrations/Taxi';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  action?: ButtonProps;
}

function Illustration({icon, tone}: {icon: IconName; tone: Tone}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.scene}>
        <Svg width={200} height={131} viewBox="0 0 360 236">
          <Skyline />
          <Taxi transform="translate(75 136)" />
        </Svg>
      </View>
      <View style={styles.badge}>
        <Icon name={icon} size={24} color={TONES[tone].color} />
      </View>
    </View>
  );
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  body,
  action,
}: EmptyStateProps) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Animated.View entering={FadeInDown} style={styles.container}>
      {isNarrowScreen ? (
        <IconBadge name={icon} tone={tone} size={48} />
      ) : (
        <Illustration icon={icon} tone={tone} />
      )}
      <Text
        variant="title"
        align="center"
        role="heading"
        maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text color="secondary" align="center" style={styles.body}>
        {body}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  illustration: {marginBottom: spacing.md},
  scene: {borderRadius: radii.sheet, overflow: 'hidden'},
  badge: {
    ...getCircleStyle(48, colors.card),
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.md,
    boxShadow: floatingShadow,
  },
  body: {maxWidth: 320},
  action: {marginTop: spacing.md, minWidth: 200},
}));
