import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
// This ScrollView also scrolls inside a bottom sheet on Android.
import {ScrollView} from 'react-native-gesture-handler';
import {spacing} from '../../../theme/tokens';

/** One line of chips that scrolls sideways, past the screen's gutter. */
export function ChipStrip({children}: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
