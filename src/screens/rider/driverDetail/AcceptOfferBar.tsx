import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAcceptOffer, type RiderOffer} from '../../../api/offers';
import type {RiderRequest} from '../../../api/requests';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {Column, Row} from '../../../components/Layout';
import {ChoiceRow} from '../../../components/ListRow';
import {ErrorNotice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsOnline, useSocketEvent} from '../../../socket/SocketProvider';
import {useArrivalText} from '../offers/useArrivalText';

interface AcceptOfferBarProps {
  offer: RiderOffer;
  request: RiderRequest;
}

export function AcceptOfferBar({offer, request}: AcceptOfferBarProps) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const {formatPrice, formatDayAndTime} = useFormatter();
  const price = formatPrice(offer.priceCents);
  const arrival = useArrivalText(offer.etaMin, request.pickupTime);
  const pickupText = request.pickupTime
    ? formatDayAndTime(request.pickupTime)
    : arrival.long;
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasAgreed, setHasAgreed] = useState(false);

  // A toast outlives this screen, which the trip accepted on another device replaces.
  const acceptance = useAcceptOffer(offer, error => {
    setIsConfirming(false);
    showToast(getErrorMessage(error), 'error');
  });
  useSocketEvent('trip:status', trip => {
    if (trip.requestId === request.id && isConfirming && acceptance.isIdle) {
      showToast(t('errors.offer_unavailable'), 'error');
    }
  });

  function acceptOffer(): void {
    haptics.trigger('selection');
    acceptance.mutate({highPriceAgreed: hasAgreed});
  }

  return (
    <Row gap="md" wrap>
      <Column>
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          {price}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.4}>
          {arrival.long}
        </Text>
      </Column>
      <Button
        label={t('rider.accept.button')}
        disabled={!isOnline}
        fill
        onPress={() => {
          acceptance.reset();
          setIsConfirming(true);
        }}
      />
      <Dialog
        isVisible={isConfirming}
        icon="car-sport-outline"
        title={t('rider.accept.title', {price})}
        body={`${offer.driver.firstName} · ${pickupText}\n${t('rider.accept.body')}`}
        action={{
          label: t('rider.accept.confirm'),
          disabled: !isOnline || (offer.requiresPriceAgreement && !hasAgreed),
          isLoading: acceptance.isPending,
          onPress: acceptOffer,
        }}
        onClose={() => setIsConfirming(false)}>
        {offer.requiresPriceAgreement && (
          <ChoiceRow
            role="checkbox"
            title={t('rider.accept.agreement', {price})}
            subtitle={t('rider.accept.agreementReason')}
            isChecked={hasAgreed}
            onPress={() => setHasAgreed(!hasAgreed)}
          />
        )}
        <ErrorNotice
          error={isConfirming && acceptance.error}
          onRetry={acceptOffer}
        />
      </Dialog>
    </Row>
  );
}
