import {useTranslation} from 'react-i18next';
import type {EarningsPeriod, EarningsSummary} from '../../../api/earnings';
import {Column} from '../../../components/Layout';
import {Notice} from '../../../components/Notice';
import {SummaryCard} from '../../../components/SummaryCard';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {EarningsChart} from './EarningsChart';

interface EarningsCardProps {
  period: EarningsPeriod;
  summary: EarningsSummary;
}

export function EarningsCard({period, summary}: EarningsCardProps) {
  const {t} = useTranslation();
  const {formatAmount, formatPattern} = useFormatter();
  const {firstDate, lastDate, emptyKmSaved} = summary;

  function formatDateRange(): string {
    const fullPattern = t('driver.earnings.datePattern');
    const last = formatPattern(lastDate, fullPattern);
    if (firstDate === lastDate) {
      return last;
    }
    const isSameMonth =
      formatPattern(firstDate, 'M') === formatPattern(lastDate, 'M');
    const firstPattern = isSameMonth
      ? t('driver.earnings.dayOfMonthPattern')
      : fullPattern;
    return `${formatPattern(firstDate, firstPattern)}–${last}`;
  }

  return (
    <Column gap="md">
      <SummaryCard>
        <Column>
          <Text variant="chip" color="onFill">
            {t('driver.earnings.fares', {dates: formatDateRange()})}
          </Text>
          <Text variant="hero" color="onFill">
            {formatAmount(summary.fareTotalCents)}
          </Text>
          <Text variant="chip" color="onFill">
            {t('driver.earnings.totals', {
              count: summary.tripCount,
              fees: formatAmount(summary.feeTotalCents),
            })}
          </Text>
        </Column>
        {summary.tripCount > 0 && (
          <EarningsChart period={period} buckets={summary.buckets} />
        )}
      </SummaryCard>
      {emptyKmSaved > 0 && (
        <Notice
          tone="success"
          icon="leaf-outline"
          message={t('driver.earnings.kmSaved', {km: emptyKmSaved})}
        />
      )}
    </Column>
  );
}
