import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useRevokeInvite, type Invite} from '../../../api/inviteCodes';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {ConfirmWriteDialog} from '../../../components/ConfirmWriteDialog';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {spacing} from '../../../theme/tokens';
import {useCopyText} from '../hooks/useCopyText';

export function InviteCard({invite}: {invite: Invite}) {
  const {t} = useTranslation();
  const {system} = useServices();
  const {formatDate} = useFormatter();
  const copyText = useCopyText();
  const [isConfirming, setIsConfirming] = useState(false);
  const {code} = invite;
  const revoke = useRevokeInvite(code);
  const date = formatDate(invite.expiresAt);

  return (
    <Animated.View entering={FadeInDown}>
      <Card style={styles.card}>
        <Row>
          <Column fill>
            <Text
              variant="title"
              color="primary"
              maxFontSizeMultiplier={1.2}
              selectable
              style={styles.code}>
              {code}
            </Text>
            <Text variant="caption" color="secondary">
              {t('company.invites.validUntil', {date})}
            </Text>
          </Column>
          <IconButton
            icon="trash-outline"
            variant="plain"
            color="secondary"
            label={t('company.invites.revokeLabel', {code})}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
        <Row wrap>
          <Chip
            icon="share-outline"
            label={t('company.invites.share')}
            onPress={() =>
              system.shareText(t('company.invites.message', {code, date}))
            }
          />
          <Chip
            icon="copy-outline"
            label={t('company.copy')}
            onPress={() => copyText(code)}
          />
        </Row>
      </Card>
      <ConfirmWriteDialog
        isVisible={isConfirming}
        icon="trash-outline"
        title={t('company.invites.revokeTitle')}
        body={t('company.invites.revokeBody', {code})}
        confirmLabel={t('company.invites.revoke')}
        write={revoke}
        onClose={() => setIsConfirming(false)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  code: {letterSpacing: 3},
});
