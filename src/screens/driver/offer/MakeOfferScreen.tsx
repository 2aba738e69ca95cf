import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  isRequestClosedError,
  useOfferForm,
  type OfferForm,
} from '../../../api/driverOffers';
import {useIsRequestClosed} from '../../../api/driverRequests';
import {Countdown} from '../../../components/Countdown';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {useDriverSchedule} from '../../../hooks/useDriverSchedule';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {useHasPassed} from '../../../hooks/useServerTime';
import type {ScreenProps} from '../../../navigation/types';
import {OfferEditor, type OfferValues} from './OfferEditor';
import {SentOffer} from './SentOffer';

/** Owns the form, so that a withdrawn offer comes back with its values. */
function OpenRequest({form}: {form: OfferForm}) {
  const {t} = useTranslation();
  const {formatPriceInput} = useFormatter();
  const {request, sentOffer} = form;
  const priceCents =
    sentOffer?.priceCents ??
    request.previousPriceCents ??
    form.suggestedPriceCents;
  const formMethods = useForm<OfferValues>({
    defaultValues: {
      price: priceCents === null ? '' : formatPriceInput(priceCents),
      eta: String(sentOffer?.etaMin ?? form.suggestedEtaMin),
      vehicleId: sentOffer?.vehicleId,
    },
  });
  const isSent = sentOffer?.status === 'sent';
  // On a narrow screen, RequestSummary shows the countdown.
  const isNarrowScreen = useIsNarrowScreen();
  const header = (
    <Header
      title={t(isSent ? 'driver.offer.yourOffer' : 'driver.offer.title')}
      trailing={!isNarrowScreen && <Countdown deadline={request.expiresAt} />}
    />
  );

  return isSent ? (
    <SentOffer request={request} offer={sentOffer} header={header} />
  ) : (
    <FormProvider {...formMethods}>
      <OfferEditor form={form} header={header} />
    </FormProvider>
  );
}

export function MakeOfferScreen({navigation, route}: ScreenProps<'MakeOffer'>) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatter();
  const {requestId} = route.params;
  const query = useOfferForm(requestId);
  const form = query.data;
  const trip = useDriverSchedule().trips.find(
    item => item.requestId === requestId,
  );
  const wasClosed = useIsRequestClosed(requestId);
  const hasExpired = useHasPassed(form?.request.expiresAt);
  const isClosed = wasClosed || hasExpired || isRequestClosedError(query.error);

  if (form && !isClosed && !trip) {
    return <OpenRequest form={form} />;
  }

  function renderOutcome() {
    if (trip) {
      return (
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t('driver.offer.acceptedTitle')}
          body={t('driver.offer.acceptedBody', {
            time: formatDayAndTime(trip.promisedPickupAt),
          })}
          action={{
            label: t('driver.offer.openTrip'),
            onPress: () => navigation.replace('DriverTrip', {tripId: trip.id}),
          }}
        />
      );
    }
    return isClosed ? (
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title={t('driver.offer.closedTitle')}
        body={t('driver.offer.closedBody')}
        action={{
          label: t('driver.offer.backToRequests'),
          onPress: () => navigation.goBack(),
        }}
      />
    ) : (
      <QueryView query={query}>{() => null}</QueryView>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t(trip ? 'driver.offer.yourOffer' : 'driver.offer.title')}
        />
      }>
      {renderOutcome()}
    </Screen>
  );
}
