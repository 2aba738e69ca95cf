import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import type {EarningsPeriod, EarningsSummary} from '../../../api/earnings';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {getServerTime} from '../../../lib/serverClock';
import {useTheme} from '../../../theme/ThemeContext';
import {spacing} from '../../../theme/tokens';

const CHART_HEIGHT = 76;
const LABEL_WIDTH = 32;
const EMPTY_BAR_FRACTION = 0.04;
const TRANSLUCENT_ALPHA = '66';

const PERIOD_LAYOUTS = {
  day: {labelPattern: 'HH', labelInterval: 1, gap: 12, radius: 8},
  week: {labelPattern: 'ddd', labelInterval: 1, gap: 12, radius: 8},
  month: {labelPattern: 'D', labelInterval: 7, gap: 3, radius: 3},
};

interface EarningsChartProps {
  period: EarningsPeriod;
  buckets: EarningsSummary['buckets'];
}

export function EarningsChart({period, buckets}: EarningsChartProps) {
  const {colors} = useTheme();
  const {formatPattern, formatPrice} = useFormatter();
  const [width, setWidth] = useState(0);
  const {labelPattern, labelInterval, gap, radius} = PERIOD_LAYOUTS[period];
  const barWidth = (width + gap) / buckets.length - gap;
  const maxCents = Math.max(1, ...buckets.map(item => item.fareTotalCents));
  const currentBucket = buckets
    .filter(bucket => Date.parse(bucket.startsAt) <= getServerTime())
    .at(-1);

  const bars = buckets.map(bucket => ({
    value: Math.max(EMPTY_BAR_FRACTION, bucket.fareTotalCents / maxCents),
    frontColor:
      bucket === currentBucket
        ? colors.onFill
        : colors.onFill + TRANSLUCENT_ALPHA,
  }));
  const description = buckets
    .filter(bucket => bucket.fareTotalCents > 0)
    .map(
      ({startsAt, fareTotalCents}) =>
        `${formatPattern(startsAt, labelPattern)} ${formatPrice(fareTotalCents)}`,
    )
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={styles.bars}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={CHART_HEIGHT}
            maxValue={1}
            barWidth={barWidth}
            barBorderRadius={radius}
            spacing={gap}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            hideAxesAndRules
            hideYAxisText
            xAxisThickness={0}
            yAxisThickness={0}
            disableScroll
            disablePress
          />
        )}
      </View>
      <View style={styles.labels}>
        {buckets.map(
          ({startsAt}, index) =>
            index % labelInterval === 0 && (
              <Text
                key={startsAt}
                variant="caption"
                color="onFill"
                align="center"
                maxFontSizeMultiplier={1}
                style={[
                  styles.label,
                  {left: index * (barWidth + gap) + barWidth / 2},
                ]}>
                {formatPattern(startsAt, labelPattern)}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    marginTop: spacing.sm,
    height: CHART_HEIGHT + spacing.sm,
    overflow: 'hidden',
  },
  labels: {height: 16},
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
});
