import type {PropsWithChildren, ReactNode} from 'react';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';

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
  return (
    <Card onPress={onPress}>
      <Row>
        <Row fill wrap>
          <Text variant="heading">{title}</Text>
          {tag}
        </Row>
        {priceCents === undefined ? (
          <Icon name="chevron-forward" size={18} color="secondary" />
        ) : (
          <Text variant="header">{formatPrice(priceCents)}</Text>
        )}
      </Row>
      <RouteTimeline pickup={pickup} drop={drop} />
      {children}
    </Card>
  );
}
