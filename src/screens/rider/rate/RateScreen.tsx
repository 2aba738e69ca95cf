import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useRateTrip} from '../../../api/ratings';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormField} from '../../../components/FormField';
import {Row} from '../../../components/Layout';
import {ErrorNotice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {LIMITS} from '../../../lib/limits';
import {canRate} from '../../../lib/riderActivity';
import {getServerTime} from '../../../lib/serverClock';
import {isUnfinished, type RiderTrip} from '../../../lib/trips';
import type {ScreenProps} from '../../../navigation/types';
import {spacing} from '../../../theme/tokens';
import {TripLoader} from '../components/TripLoader';
import {TripRedirect} from '../components/TripRedirect';
import {ArrivalSummary} from './ArrivalSummary';
import {StarPicker, type StarValue} from './StarPicker';
import {useRatingPromptDate} from './useRatingPromptDate';

const GOOD_RATING_STARS = 4;

interface RatingValues {
  stars: StarValue;
  comment: string;
}

function RatingForm({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {haptics, system} = useServices();
  const showToast = useToast();
  const isNarrowScreen = useIsNarrowScreen();
  const {storePromptDate} = useRatingPromptDate();
  const rating = useRateTrip(trip.id);
  const {control, handleSubmit} = useForm<RatingValues>({
    defaultValues: {comment: ''},
    shouldFocusError: false,
  });
  const starsField = useController({
    control,
    name: 'stars',
    rules: {required: t('rider.rate.starsRequired')},
  });

  useEffect(() => {
    if (trip.canRateUntil) {
      void storePromptDate(trip.canRateUntil);
    }
  }, [trip.canRateUntil, storePromptDate]);

  const sendRating = handleSubmit(({stars, comment}) =>
    rating.mutate(
      {stars, comment: comment.trim() || null},
      {
        onSuccess: () => {
          haptics.trigger('success');
          showToast(t('rider.rate.thanks'), 'success');
          navigation.goBack();
          if (stars >= GOOD_RATING_STARS) {
            void system.requestStoreReview();
          }
        },
      },
    ),
  );

  // A notification can outlive its prompt. A stale, still unfinished trip waits for its refetch.
  if (rating.isIdle && !isUnfinished(trip) && !canRate(trip, getServerTime())) {
    return <TripRedirect routeName="TripDetail" tripId={trip.id} />;
  }
  return (
    <Screen
      header={
        <Row justify="flex-end" style={styles.header}>
          <Button
            variant="link"
            label={t('rider.rate.skip')}
            onPress={() => navigation.goBack()}
          />
        </Row>
      }
      footer={
        <>
          <ErrorNotice error={rating.error} onRetry={sendRating} />
          <Button
            label={t('rider.rate.send')}
            isLoading={rating.isPending}
            onPress={() => sendRating()}
          />
        </>
      }>
      <ArrivalSummary trip={trip} />
      <Card style={styles.card}>
        {!isNarrowScreen && <Avatar name={trip.driver.firstName} size={56} />}
        <Text variant="header" align="center" maxFontSizeMultiplier={1.4}>
          {t('rider.rate.question', {name: trip.driver.firstName})}
        </Text>
        <StarPicker
          value={starsField.field.value}
          error={starsField.fieldState.error?.message}
          onChange={starsField.field.onChange}
        />
      </Card>
      <FormField
        control={control}
        name="comment"
        label={t('rider.rate.comment')}
        hint={t('rider.rate.commentHint')}
        characterLimit={LIMITS.commentLength}
        multiline
      />
    </Screen>
  );
}

export function RateScreen({route}: ScreenProps<'Rate'>) {
  return (
    <TripLoader tripId={route.params.tripId}>
      {trip => <RatingForm key={trip.id} trip={trip} />}
    </TripLoader>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.sm, paddingTop: spacing.sm},
  card: {alignItems: 'center', gap: spacing.sm},
});
