import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import type {RiderOffer} from '../../../api/offers';
import type {RiderRequest} from '../../../api/requests';
import {ChipGroup} from '../../../components/Chip';
import {Countdown} from '../../../components/Countdown';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {
  findBestOffer,
  OFFER_SORTS,
  sortOffers,
  type OfferSort,
} from '../../../lib/offers';
import {spacing} from '../../../theme/tokens';
import {ChipStrip} from '../components/ChipStrip';
import {OfferCard} from './OfferCard';
import {RequestSummary} from './RequestSummary';

interface OfferListProps {
  request: RiderRequest;
  offers: RiderOffer[];
  empty: ReactElement;
}

export function OfferList({request, offers, empty}: OfferListProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const [sort, setSort] = useState<OfferSort>('price');
  const cheapestOffer = findBestOffer(offers, 'price');
  // Every offer on a scheduled request promises the same pickup time.
  const fastestOffer = request.pickupTime
    ? undefined
    : findBestOffer(offers, 'arrival');

  const openOffer = useCallback(
    ({id, requestId, driver}: RiderOffer) =>
      navigation.navigate('DriverDetail', {
        requestId,
        offerId: id,
        driverId: driver.id,
      }),
    [navigation],
  );

  // On a narrow screen the summary would push every offer out of view, so it follows them. The
  // countdown takes its position, because the screen's header has no room for it.
  const summary = <RequestSummary request={request} />;
  const header = (
    <Column gap="md" style={styles.header}>
      {isNarrowScreen ? (
        <Row>
          <Countdown deadline={request.expiresAt} />
        </Row>
      ) : (
        summary
      )}
      {offers.length > 0 && (
        <ChipStrip>
          <ChipGroup
            options={OFFER_SORTS.map(value => ({
              value,
              label: t(`rider.offers.sort.${value}`),
            }))}
            value={sort}
            onChange={setSort}
          />
        </ChipStrip>
      )}
    </Column>
  );
  const footer = (
    <Column gap="md">
      {offers.length > 0 && (
        <Text
          variant="caption"
          color="secondary"
          align="center"
          style={styles.hint}>
          {t('rider.offers.moreMayArrive')}
        </Text>
      )}
      {isNarrowScreen && summary}
    </Column>
  );

  return (
    <Animated.FlatList
      data={sortOffers(offers, sort)}
      keyExtractor={offer => offer.id}
      renderItem={({item}) => (
        <OfferCard
          offer={item}
          pickupTime={request.pickupTime}
          isCheapest={item === cheapestOffer}
          isFastest={item === fastestOffer}
          onPress={openOffer}
        />
      )}
      itemLayoutAnimation={LinearTransition}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: spacing.xs},
  hint: {marginTop: spacing.xs},
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
