import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {Taxi} from '../../../components/illustrations/Taxi';
import {useTheme} from '../../../theme/ThemeContext';

const MIN_SIZE = 112;
const MAX_SIZE = 272;
/** The height that the rest of the Offers screen needs in each state. */
const RESERVED_HEIGHTS = {reached: 440, nobodyNear: 640};
const VIEW_BOX = '-136 -136 272 272';
const RING_RADII = [136, 100, 66];
const DRIVER_DOTS = [
  {cx: -83, cy: -56},
  {cx: 96, cy: -29},
  {cx: 46, cy: 98},
];
const ROTATION_DURATION_MS = 16_000;

/** Rings around a taxi, with an orbiting dot for each of the first drivers reached. A short screen omits it. */
export function Radar({driverCount}: {driverCount: number}) {
  const {colors} = useTheme();
  const {height, fontScale} = useWindowDimensions();
  const reservedHeight =
    RESERVED_HEIGHTS[driverCount > 0 ? 'reached' : 'nobodyNear'];
  const size = Math.min(height - reservedHeight * fontScale, MAX_SIZE);
  const degrees = useSharedValue(0);
  const orbitStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${degrees.get()}deg`}],
  }));
  useEffect(() => {
    const timing = {duration: ROTATION_DURATION_MS, easing: Easing.linear};
    degrees.set(withRepeat(withTiming(360, timing), -1));
  }, [degrees]);

  if (size < MIN_SIZE) {
    return null;
  }
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {RING_RADII.map(radius => (
          <Circle key={radius} r={radius} fill={colors.accent} opacity={0.08} />
        ))}
        <Taxi transform="translate(-58 -24) scale(0.55)" />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, orbitStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          {DRIVER_DOTS.slice(0, driverCount).map(dot => (
            <Circle
              key={dot.cx}
              {...dot}
              r={7}
              fill={colors.accent}
              stroke={colors.background}
              strokeWidth={3}
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}
