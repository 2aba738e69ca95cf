import {useTranslation} from 'react-i18next';
import {useFeeEstimate} from '../../../api/driverOffers';
import {Card} from '../../../components/Card';
import {Column} from '../../../components/Layout';
import {ValueRow} from '../../../components/ValueRow';
import {useFormatter} from '../../../hooks/useFormatter';

/** The server's fee for `priceCents`. It shows dashes for an invalid price and while offline. */
export function FeeBreakdown({priceCents}: {priceCents: number | undefined}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {data, isPlaceholderData, failureCount} = useFeeEstimate(priceCents);
  const estimate = isPlaceholderData && failureCount > 0 ? undefined : data;
  return (
    <Card variant="inset">
      <Column gap="xs">
        <ValueRow
          label={t('driver.fee.estimate')}
          value={estimate ? formatAmount(estimate.feeCents) : '–'}
          valueColor="secondary"
        />
        <ValueRow
          label={t('driver.fee.net')}
          value={estimate ? formatAmount(estimate.netCents) : '–'}
          valueColor="success"
          isTotal
        />
      </Column>
    </Card>
  );
}
