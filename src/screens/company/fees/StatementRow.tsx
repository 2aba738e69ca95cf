import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Statement} from '../../../api/statements';
import {IconBadge} from '../../../components/IconBadge';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {spacing} from '../../../theme/tokens';
import {StatementTag} from './StatementTag';
import {useMonthName} from './useMonthName';

export function StatementRow({statement}: {statement: Statement}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount} = useFormatter();
  const getMonthName = useMonthName();
  const isNarrowScreen = useIsNarrowScreen();
  const {month, totalCents, tripCount} = statement;
  return (
    <Touchable onPress={() => navigation.navigate('Statement', {month})}>
      <Row gap="md" style={styles.row}>
        {!isNarrowScreen && <IconBadge name="document-text-outline" />}
        <Column fill gap="xs">
          <Row justify="space-between" gap="xs" wrap>
            <Text variant="label">{getMonthName(month)}</Text>
            <Text variant="heading">{formatAmount(totalCents)}</Text>
          </Row>
          <Row justify="space-between" gap="xs" wrap>
            <Text variant="caption" color="secondary">
              {t('company.fees.tripCount', {count: tripCount})}
            </Text>
            <StatementTag statement={statement} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: spacing.md}});
