import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServerTime} from '../hooks/useServerTime';
import {isBooking, type Trip, type TripStatus} from '../lib/trips';
import {createStyleHook} from '../theme/ThemeContext';
import type {Tone} from '../theme/tokens';
import {Row} from './Layout';
import {Tag} from './Tag';

const STEPS: TripStatus[] = ['assigned', 'arrived', 'onboard', 'completed'];

const STATUS_TONES: Record<TripStatus | 'booked', Tone> = {
  booked: 'accent',
  assigned: 'accent',
  arrived: 'accent',
  onboard: 'accent',
  completed: 'success',
  cancelledByRider: 'neutral',
  cancelledByDriver: 'error',
  noShow: 'warning',
};

export function TripStatusTag({trip}: {trip: Trip}) {
  const {t} = useTranslation();
  const status = isBooking(trip, useServerTime(30_000))
    ? 'booked'
    : trip.status;
  return (
    <Tag label={t(`common.tripStatus.${status}`)} tone={STATUS_TONES[status]} />
  );
}

export function TripProgress({status}: {status: TripStatus}) {
  const styles = useStyles();
  return (
    <Row gap="xs" aria-hidden>
      {STEPS.map((step, index) => (
        <View
          key={step}
          style={[
            styles.step,
            index <= STEPS.indexOf(status) && styles.reached,
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  step: {flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.border},
  reached: {backgroundColor: colors.accent},
}));
