import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Avatar} from '../../../components/Avatar';
import {Column, Row} from '../../../components/Layout';
import {RatingLabel} from '../../../components/RatingLabel';
import {Text} from '../../../components/Text';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {spacing} from '../../../theme/tokens';

const MIN_IDENTITY_WIDTH = 150;

interface DriverIdentityProps {
  driver: Schemas['DriverSummary'];
  subtitle: string;
  /** Moves to a line of its own when the name needs the width. */
  trailing?: ReactNode;
}

export function DriverIdentity({
  driver,
  subtitle,
  trailing,
}: DriverIdentityProps) {
  const {fontScale} = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Row wrap justify={isNarrowScreen ? 'flex-start' : 'flex-end'}>
      <Row
        gap="md"
        style={[styles.identity, {flexBasis: MIN_IDENTITY_WIDTH * fontScale}]}>
        {!isNarrowScreen && <Avatar name={driver.firstName} />}
        <Column fill>
          <Row wrap style={styles.name}>
            <Text variant="heading">{driver.firstName}</Text>
            <RatingLabel
              ratingAvg={driver.ratingAvg}
              ratingCount={driver.ratingCount}
            />
          </Row>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </Column>
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: {flexGrow: 1, flexShrink: 1},
  name: {columnGap: spacing.sm, rowGap: 0},
});
