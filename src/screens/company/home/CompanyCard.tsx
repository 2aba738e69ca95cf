import {useTranslation} from 'react-i18next';
import type {Company} from '../../../api/companies';
import {useCompanyDrivers} from '../../../api/memberships';
import {useCurrentStatement} from '../../../api/statements';
import {Column, Row} from '../../../components/Layout';
import {SummaryCard, SummaryFigures} from '../../../components/SummaryCard';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';

const STATUS_LOOKS = {
  pending: {tone: 'warning', icon: 'time'},
  approved: {tone: 'success', icon: 'shield-checkmark'},
  suspended: {tone: 'error', icon: 'pause-circle'},
} as const;

/** From €10 up, the cents do not fit in a third of the card. */
function roundLargeAmount(cents: number): number {
  return cents < 1000 ? cents : Math.round(cents / 100) * 100;
}

function MonthFigures() {
  const {t} = useTranslation();
  const {formatPrice} = useFormatter();
  const {data: drivers} = useCompanyDrivers();
  const {data: month} = useCurrentStatement();
  const availableCount = drivers?.filter(driver => driver.available).length;
  return (
    <SummaryFigures
      figures={[
        {
          label: t('company.figures.available'),
          value: drivers ? `${availableCount} / ${drivers.length}` : '–',
        },
        {
          label: t('company.figures.trips'),
          value: month ? String(month.tripCount) : '–',
        },
        {
          label: t('company.figures.fees'),
          value: month
            ? formatPrice(roundLargeAmount(month.feeTotalCents))
            : '–',
        },
      ]}
    />
  );
}

export function CompanyCard({company}: {company: Company}) {
  const {t} = useTranslation();
  return (
    <SummaryCard>
      <Column gap="lg">
        <Column gap="xs">
          <Text
            variant="title"
            color="onFill"
            role="heading"
            maxFontSizeMultiplier={1.4}>
            {company.name}
          </Text>
          <Row wrap>
            <Text color="onFill">
              {`${t('company.field.businessIdShort')} ${company.businessId}`}
            </Text>
            <Tag
              label={t(`company.status.${company.status}`)}
              {...STATUS_LOOKS[company.status]}
            />
          </Row>
        </Column>

        {company.status !== 'pending' && (
          <Column gap="xs">
            <MonthFigures />
          </Column>
        )}
      </Column>
    </SummaryCard>
  );
}
