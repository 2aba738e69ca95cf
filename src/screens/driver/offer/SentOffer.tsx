import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useWithdrawOffer, type DriverOffer} from '../../../api/driverOffers';
import type {DriverRequest} from '../../../api/driverRequests';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {ErrorNotice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {SummaryCard, SummaryFigures} from '../../../components/SummaryCard';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsOnline} from '../../../socket/SocketProvider';
import {FeeBreakdown} from '../components/FeeBreakdown';
import {RequestSummary} from './RequestSummary';

interface SentOfferProps {
  request: DriverRequest;
  offer: DriverOffer;
  header: ReactNode;
}

export function SentOffer({request, offer, header}: SentOfferProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {formatPrice, formatDuration} = useFormatter();
  const withdrawal = useWithdrawOffer(offer);
  const withdrawOffer = () => withdrawal.mutate();
  useAnnouncement(t('driver.offer.sentTitle'));

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={withdrawal.error} onRetry={withdrawOffer} />
          <Button
            label={t('driver.offer.backToRequests')}
            onPress={() => navigation.goBack()}
          />
          <Button
            variant="dangerLink"
            label={t('driver.offer.withdraw')}
            disabled={!isOnline}
            isLoading={withdrawal.isPending}
            onPress={withdrawOffer}
          />
        </>
      }>
      <Animated.View entering={FadeInDown}>
        <ListRow
          icon="paper-plane"
          tone="success"
          title={t('driver.offer.sentTitle')}
          subtitle={t('driver.offer.sentBody')}
        />
        <SummaryCard>
          <SummaryFigures
            figures={[
              {
                label: t('driver.offer.sentPrice'),
                value: formatPrice(offer.priceCents),
              },
              {
                label: t('driver.offer.sentEta'),
                value: formatDuration(offer.etaMin),
              },
            ]}
          />
        </SummaryCard>
      </Animated.View>
      <RequestSummary request={request} />
      <FeeBreakdown priceCents={offer.priceCents} />
    </Screen>
  );
}
