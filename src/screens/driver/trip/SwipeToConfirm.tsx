import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon} from '../../../components/Icon';
import {getCircleStyle} from '../../../components/IconBadge';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useServices} from '../../../context/ServicesContext';
import {createStyleHook} from '../../../theme/ThemeContext';
import {spacing} from '../../../theme/tokens';

const TRACK_HEIGHT = 56;
const THUMB_SIZE = TRACK_HEIGHT - 2 * spacing.xs;
const COMMIT_FRACTION = 0.75;
// The next status takes this control's place, so a double tap would confirm both.
const LOCK_DURATION_MS = 600;

interface SwipeToConfirmProps {
  label: string;
  onConfirm: () => void;
}

/** Confirms on a swipe of the thumb, or on a tap on the track. */
export function SwipeToConfirm({label, onConfirm}: SwipeToConfirmProps) {
  const styles = useStyles();
  const {haptics} = useServices();
  const [maxOffset, setMaxOffset] = useState(0);
  const [isLocked, setIsLocked] = useState(false);
  const offset = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  useEffect(() => {
    if (isLocked) {
      const timer = setTimeout(() => setIsLocked(false), LOCK_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isLocked]);

  function confirmOnce(): void {
    if (!isLocked) {
      setIsLocked(true);
      haptics.trigger('success');
      onConfirm();
    }
  }

  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetX(spacing.sm)
    .onUpdate(event => offset.set(clamp(event.translationX, 0, maxOffset)))
    .onEnd((event, isSuccessful) => {
      if (isSuccessful && event.translationX > maxOffset * COMMIT_FRACTION) {
        scheduleOnRN(confirmOnce);
      }
      offset.set(withTiming(0));
    });
  const tap = Gesture.Tap().runOnJS(true).onStart(confirmOnce);

  return (
    <View
      onLayout={event =>
        setMaxOffset(event.nativeEvent.layout.width - TRACK_HEIGHT)
      }>
      <Touchable
        aria-label={label}
        disabled={isLocked}
        style={styles.track}
        onPress={confirmOnce}>
        <Text
          variant="heading"
          color="onFill"
          align="center"
          maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Touchable>
      <GestureDetector gesture={Gesture.Exclusive(swipe, tap)}>
        <Animated.View aria-hidden style={[styles.thumb, thumbStyle]}>
          <Icon name="chevron-forward" size={24} color="successFill" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    height: TRACK_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.successFill,
  },
  thumb: {
    ...getCircleStyle(THUMB_SIZE, colors.onFill),
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
  },
}));
