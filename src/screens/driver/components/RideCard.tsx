import type {PropsWithChildren, ReactNode} from 'react';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';

interface RideCardProps extends PropsWithChildren {
  title: string;
  tag: ReactNode;
  /** Replaces the chevron. */
  priceCents?: number;
  pickup: string;
  drop: string;
  onPress?: () => void;
}

/** The list card of a request, an offer or a trip. */
export function RideCard({
  title,
  tag,
  priceCents,
  pickup,
  drop,
  onPress,
  children,
}: RideCardProps) {
  const {formatPrice} = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const price = priceCents !== undefined && (
    <Text variant="header">{formatPrice(priceCents)}</Text>
  );
  const chevron = <Icon name="chevron-forward" size={18} color="secondary" />;
  return (
    <Card onPress={onPress}>
      <Row>
        <Row fill wrap>
          <Text variant="heading">{title}</Text>
          {tag}
          {isNarrowScreen && price}
        </Row>
        {!isNarrowScreen && (price || chevron)}
      </Row>
      <RouteTimeline pickup={pickup} drop={drop} />
      {children}
    </Card>
  );
}
