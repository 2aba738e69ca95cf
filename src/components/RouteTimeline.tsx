import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyleHook} from '../theme/ThemeContext';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface RouteTimelineProps {
  /** A label, or the content of the row. An empty label belongs to deleted data. */
  pickup: ReactNode;
  drop: ReactNode;
}

function StopRow({
  kind,
  content,
}: {
  kind: 'pickup' | 'destination';
  content: ReactNode;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md">
      <View style={styles[kind]} />
      <Column fill>
        {typeof content === 'string' ? (
          <Text variant="label">{content || t('common.deletedPlace')}</Text>
        ) : (
          content
        )}
      </Column>
    </Row>
  );
}

export function RouteTimeline({pickup, drop}: RouteTimelineProps) {
  const styles = useStyles();
  return (
    <Column>
      <StopRow kind="pickup" content={pickup} />
      <View style={styles.connector}>
        <View style={styles.dot} />
        <View style={styles.dot} />
        <View style={styles.dot} />
      </View>
      <StopRow kind="destination" content={drop} />
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  pickup: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 3,
    borderColor: colors.pickup,
  },
  destination: {
    width: 12,
    height: 12,
    borderRadius: 3,
    backgroundColor: colors.destination,
  },
  connector: {
    width: 12,
    height: 12,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  dot: {
    width: 2,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.secondary,
  },
}));
