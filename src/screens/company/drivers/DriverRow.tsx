import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useRemoveDriver, type CompanyDriver} from '../../../api/memberships';
import {Avatar} from '../../../components/Avatar';
import {ConfirmWriteDialog} from '../../../components/ConfirmWriteDialog';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {RatingLabel} from '../../../components/RatingLabel';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {spacing} from '../../../theme/tokens';

export function DriverRow({driver}: {driver: CompanyDriver}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const remove = useRemoveDriver(driver.id);
  const isNarrowScreen = useIsNarrowScreen();
  const {name, ratingAvg, ratingCount} = driver;

  return (
    <Row gap="md" style={styles.row}>
      {!isNarrowScreen && <Avatar name={name} />}
      <Column fill gap="xs">
        <Text variant="label">{name}</Text>
        <Row wrap>
          <RatingLabel ratingAvg={ratingAvg} ratingCount={ratingCount} />
          {driver.available && (
            <Tag label={t('company.drivers.available')} tone="success" />
          )}
          {driver.isAdmin && <Tag label={t('company.drivers.admin')} />}
        </Row>
      </Column>
      <IconButton
        icon="person-remove-outline"
        variant="plain"
        color="secondary"
        label={t('company.drivers.remove', {name})}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmWriteDialog
        isVisible={isConfirming}
        icon="person-remove-outline"
        title={t('company.drivers.removeTitle', {name})}
        body={t('company.drivers.removeBody')}
        confirmLabel={t('company.remove')}
        write={remove}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: spacing.md}});
