import {Fragment, useId, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
import {createStyleHook, useTheme} from '../theme/ThemeContext';
import {radii, spacing} from '../theme/tokens';
import {Column, Row} from './Layout';
import {Text} from './Text';

/** A gradient card. Text inside it uses the colour `onFill`. */
export function SummaryCard({children}: PropsWithChildren) {
  const styles = useStyles();
  const {colors} = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View style={styles.card}>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function SummaryFigures({
  figures,
}: {
  figures: {label: string; value: string}[];
}) {
  const styles = useStyles();
  if (useIsNarrowScreen()) {
    return figures.map(({label, value}) => (
      <Row key={label} justify="space-between" wrap accessible>
        <Text color="onFill" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        <Text variant="title" color="onFill" maxFontSizeMultiplier={1.2}>
          {value}
        </Text>
      </Row>
    ));
  }
  return (
    <Row align="stretch">
      {figures.map(({label, value}, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.divider} />}
          <Column fill align="center" accessible>
            <Text variant="title" color="onFill" maxFontSizeMultiplier={1.2}>
              {value}
            </Text>
            <Text
              variant="caption"
              color="onFill"
              align="center"
              maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    padding: spacing.lg,
    gap: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.gradientEnd,
  },
  divider: {width: 1, backgroundColor: colors.onFill, opacity: 0.25},
}));
