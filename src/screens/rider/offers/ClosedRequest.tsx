import {useTranslation} from 'react-i18next';
import type {RiderOffer} from '../../../api/offers';
import type {RiderRequest} from '../../../api/requests';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {Screen} from '../../../components/Screen';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {buildDraftFromRequest} from '../../../lib/requestDraft';
import {getServerTime} from '../../../lib/serverClock';
import {useOpenDraft} from '../RequestDraftContext';
import {RequestSummary} from './RequestSummary';

interface ClosedRequestProps {
  request: RiderRequest;
  offers: RiderOffer[];
}

export function ClosedRequest({request, offers}: ClosedRequestProps) {
  const {t} = useTranslation();
  const openDraft = useOpenDraft();
  const hadOffers = offers.some(offer => offer.status !== 'withdrawn');
  const expiryOutcome = hadOffers ? 'expired' : 'noOffers';
  const outcome = request.status === 'cancelled' ? 'cancelled' : expiryOutcome;
  const title = t(`rider.offers.closed.${outcome}.title`);
  useAnnouncement(title);

  return (
    <Screen
      header={<Header title={t('rider.offers.title')} />}
      footer={
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={() =>
            openDraft(buildDraftFromRequest(request, getServerTime()))
          }
        />
      }>
      <EmptyState
        icon="hourglass-outline"
        tone="warning"
        title={title}
        body={t(`rider.offers.closed.${outcome}.body`)}
      />
      <RequestSummary request={request} />
    </Screen>
  );
}
