import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {createStyleHook} from '../theme/ThemeContext';
import {radii, spacing} from '../theme/tokens';
import {Card} from './Card';
import {getCircleStyle} from './IconBadge';
import {Column, Row} from './Layout';

interface SkeletonProps {
  shape?: 'card' | 'row';
  count?: number;
}

export function Skeleton({shape = 'card', count = 3}: SkeletonProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, {duration: 800}), -1, true)),
    [opacity],
  );

  const row = (
    <Row gap="md">
      <View style={styles.circle} />
      <Column fill gap="sm">
        <View style={[styles.line, styles.long]} />
        <View style={[styles.line, styles.short]} />
      </Column>
    </Row>
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}>
      {Array.from({length: count}, (_, index) =>
        shape === 'card' ? (
          <Card key={index}>
            {row}
            <View style={styles.line} />
          </Card>
        ) : (
          <View key={index}>{row}</View>
        ),
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  list: {gap: spacing.md},
  circle: getCircleStyle(44, colors.inset),
  line: {height: 12, borderRadius: radii.tag, backgroundColor: colors.inset},
  long: {width: '70%'},
  short: {width: '40%'},
}));
