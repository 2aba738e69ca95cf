import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DriverProfile} from '../api/ratings';
import {useFormatter} from '../hooks/useFormatter';
import {createStyleHook} from '../theme/ThemeContext';
import {Card, Divider} from './Card';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './Layout';
import {STAR_VALUES} from './Stars';
import {Text} from './Text';

function Histogram({profile}: {profile: DriverProfile}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column fill style={styles.histogram}>
      {[...STAR_VALUES].reverse().map(stars => {
        const count = profile.starCounts[stars - 1] ?? 0;
        const percent = (100 * count) / Math.max(1, profile.ratingCount);
        return (
          <Row
            key={stars}
            accessible
            role="img"
            aria-label={`${t('rider.stars', {count: stars})}: ${t('rider.driver.ratingCount', {count})}`}>
            <Text variant="caption" color="secondary" isTabular>
              {stars}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, {width: `${percent}%`}]} />
            </View>
          </Row>
        );
      })}
    </Column>
  );
}

function Figure({icon, label}: {icon: IconName; label: string}) {
  return (
    <Row>
      <Icon name={icon} size={18} color="accent" />
      <Text>{label}</Text>
    </Row>
  );
}

export function RatingBreakdown({profile}: {profile: DriverProfile}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatRating} = useFormatter();
  const {ratingAvg, ratingCount, onTimePercent, cancelledPercent} = profile;
  return (
    <Card>
      <Row gap="lg">
        <Column align="center" style={styles.average}>
          <Text variant="hero">{formatRating(ratingAvg)}</Text>
          <Text variant="caption" color="secondary" align="center">
            {ratingAvg === null
              ? t('rider.driver.noRatings')
              : t('rider.driver.ratingCount', {count: ratingCount})}
          </Text>
        </Column>
        <Histogram profile={profile} />
      </Row>
      {onTimePercent !== null && (
        <>
          <Divider />
          <Column gap="sm">
            <Figure
              icon="time-outline"
              label={t('rider.driver.onTime', {percent: onTimePercent})}
            />
            <Figure
              icon="close-circle-outline"
              label={t('rider.driver.cancelled', {percent: cancelledPercent})}
            />
            <Text variant="caption" color="secondary">
              {t('rider.driver.punctualityBasis')}
            </Text>
          </Column>
        </>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  average: {maxWidth: '50%'},
  histogram: {rowGap: 2},
  track: {flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.inset},
  bar: {height: 6, borderRadius: 3, backgroundColor: colors.star},
}));
