import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useWithdrawDeletion} from '../../../api/me';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/Button';
import {IconBadge} from '../../../components/IconBadge';
import {Column, Row} from '../../../components/Layout';
import {ErrorNotice} from '../../../components/Notice';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {spacing} from '../../../theme/tokens';

export function PendingDeletion({deletion}: {deletion: Schemas['Deletion']}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const withdraw = useWithdrawDeletion();
  const isNarrowScreen = useIsNarrowScreen();
  const date = formatDate(deletion.deadline);
  return (
    <Column gap="md" style={styles.container}>
      <Row gap="md">
        {!isNarrowScreen && (
          <IconBadge name="hourglass-outline" tone="warning" />
        )}
        <Column fill gap="xs">
          <Row wrap>
            <Text variant="label">{t('account.deletion.pendingTitle')}</Text>
            <Tag label={t('account.deletion.pending')} tone="warning" />
          </Row>
          <Text variant="caption" color="secondary">
            {t('account.deletion.pendingBody', {date})}
          </Text>
        </Column>
      </Row>
      <ErrorNotice error={withdraw.error} />
      <Button
        variant="secondary"
        label={t('account.deletion.withdraw')}
        isLoading={withdraw.isPending}
        onPress={() => withdraw.mutate()}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {paddingTop: spacing.md, paddingBottom: spacing.sm},
});
