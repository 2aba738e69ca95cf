import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {ListSection} from '../../../components/ListSection';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {spacing} from '../../../theme/tokens';
import {useCopyText} from '../hooks/useCopyText';

const PAYMENT_FIELDS = [
  'payeeName',
  'iban',
  'reference',
  'virtualBarcode',
] as const;

interface CopyRowProps {
  field: (typeof PAYMENT_FIELDS)[number];
  value: string;
}

function CopyRow({field, value}: CopyRowProps) {
  const {t} = useTranslation();
  const copyText = useCopyText();
  return (
    <Touchable
      accessibilityHint={t('company.copy')}
      onPress={() => copyText(value)}>
      <Row gap="md" style={styles.row}>
        <Column fill>
          <Text variant="caption" color="secondary">
            {t(`company.statement.payment.${field}`)}
          </Text>
          {/* The barcode's 54 digits are for pasting, not for reading. */}
          <Text
            variant="label"
            isTabular
            numberOfLines={field === 'virtualBarcode' ? 1 : undefined}>
            {value}
          </Text>
        </Column>
        <Icon name="copy-outline" color="accent" />
      </Row>
    </Touchable>
  );
}

export function PaymentSection({
  payment,
}: {
  payment: Schemas['PaymentDetails'];
}) {
  const {t} = useTranslation();
  return (
    <ListSection title={t('company.statement.paymentDetails')}>
      {PAYMENT_FIELDS.map(field => {
        const value = payment[field];
        return value ? (
          <CopyRow key={field} field={field} value={value} />
        ) : null;
      })}
    </ListSection>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: spacing.md}});
