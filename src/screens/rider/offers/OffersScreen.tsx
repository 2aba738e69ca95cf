import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useOffers} from '../../../api/offers';
import {useRequest, type RiderRequest} from '../../../api/requests';
import {Countdown} from '../../../components/Countdown';
import {Header} from '../../../components/Header';
import {QueryScreen} from '../../../components/QueryScreen';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {useServices} from '../../../context/ServicesContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {useHasPassed} from '../../../hooks/useServerTime';
import type {ScreenProps} from '../../../navigation/types';
import {useSocketEvent} from '../../../socket/SocketProvider';
import {useOpenAboveTabs} from '../hooks/useOpenAboveTabs';
import {CancelRequestButton} from './CancelRequestButton';
import {ClosedRequest} from './ClosedRequest';
import {OfferList} from './OfferList';
import {WaitingForOffers} from './WaitingForOffers';
import {usePostponeRequest} from './usePostponeRequest';

function RequestOffers({request}: {request: RiderRequest}) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const offersQuery = useOffers(request.id);
  const hasExpired = useHasPassed(request.expiresAt);
  const postponement = usePostponeRequest(request);
  const isNarrowScreen = useIsNarrowScreen();
  const sentOffers = (offersQuery.data ?? []).filter(
    offer => offer.status === 'sent',
  );
  const countText =
    sentOffers.length > 0
      ? t('rider.offers.count', {count: sentOffers.length})
      : undefined;
  useAnnouncement(countText);
  useSocketEvent('offer:new', () => haptics.trigger('success'));

  const isClosed = hasExpired || request.status !== 'open';
  // A postponement cancels this request before it opens the next one.
  if (isClosed && !postponement.isPending) {
    return (
      <QueryScreen title={t('rider.offers.title')} query={offersQuery}>
        {offers => <ClosedRequest request={request} offers={offers} />}
      </QueryScreen>
    );
  }
  const waiting = (
    <WaitingForOffers request={request} postponement={postponement} />
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={countText ?? t('rider.offers.title')}
          trailing={
            !isNarrowScreen && <Countdown deadline={request.expiresAt} />
          }
        />
      }
      footer={<CancelRequestButton request={request} />}>
      <OfferList
        request={request}
        offers={sentOffers}
        empty={
          <QueryView query={offersQuery} skeleton={waiting}>
            {() => waiting}
          </QueryView>
        }
      />
    </Screen>
  );
}

export function OffersScreen({route}: ScreenProps<'Offers'>) {
  const {t} = useTranslation();
  const openAboveTabs = useOpenAboveTabs();
  const query = useRequest(route.params.requestId);
  const tripId = query.data?.tripId;

  // This screen stays mounted under Driver detail, so it also follows an acceptance made there.
  useEffect(() => {
    if (tripId) {
      openAboveTabs('ActiveTrip', {tripId});
    }
  }, [tripId, openAboveTabs]);

  if (query.data && query.data.status !== 'accepted') {
    return <RequestOffers request={query.data} />;
  }
  return (
    <Screen header={<Header title={t('rider.offers.title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
