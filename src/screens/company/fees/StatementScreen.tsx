import {useTranslation} from 'react-i18next';
import {useShareStatement} from '../../../api/files';
import {useStatement, type Statement} from '../../../api/statements';
import {Button} from '../../../components/Button';
import {Card, Divider} from '../../../components/Card';
import {Header} from '../../../components/Header';
import {Row} from '../../../components/Layout';
import {ErrorNotice, Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {SummaryCard} from '../../../components/SummaryCard';
import {Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {useFormatter} from '../../../hooks/useFormatter';
import type {ScreenProps} from '../../../navigation/types';
import {PaymentSection} from './PaymentSection';
import {StatementTag} from './StatementTag';
import {useMonthName} from './useMonthName';

function StatementDetails({statement}: {statement: Statement}) {
  const {t} = useTranslation();
  const {formatAmount, formatDate, formatDecimal} = useFormatter();
  const {dueDate, payment} = statement;
  const isUnpaid = statement.status === 'issued';
  return (
    <>
      <SummaryCard>
        <Row justify="space-between" wrap>
          <Text color="onFill">
            {t('company.statement.number', {number: statement.number})}
          </Text>
          <StatementTag statement={statement} />
        </Row>
        <Text variant="hero" color="onFill">
          {formatAmount(statement.totalCents)}
        </Text>
        {isUnpaid && dueDate && (
          <Text color="onFill">
            {t('company.statement.due', {
              date: formatDate(dueDate),
            })}
          </Text>
        )}
      </SummaryCard>
      <Card>
        <ValueRow
          label={t('company.statement.fares', {count: statement.tripCount})}
          value={formatAmount(statement.fareTotalCents)}
        />
        <Divider />
        <ValueRow
          label={t('company.statement.fees')}
          value={formatAmount(statement.feeTotalCents)}
        />
        <ValueRow
          label={t('company.statement.vat', {
            percent: formatDecimal(statement.vatPercent),
          })}
          value={formatAmount(statement.vatCents)}
        />
        <ValueRow
          label={t('company.statement.total')}
          value={formatAmount(statement.totalCents)}
          isTotal
        />
      </Card>
      {isUnpaid &&
        (payment ? (
          <PaymentSection payment={payment} />
        ) : (
          <Notice message={t('company.statement.noPaymentDetails')} />
        ))}
    </>
  );
}

function ShareButtons({month}: {month: string}) {
  const {t} = useTranslation();
  const sharePdf = useShareStatement(month, 'pdf');
  const shareCsv = useShareStatement(month, 'csv');
  return (
    <>
      <ErrorNotice error={sharePdf.error ?? shareCsv.error} />
      <Row wrap>
        <Button
          fill
          variant="secondary"
          label={t('company.statement.shareCsv')}
          isLoading={shareCsv.isPending}
          onPress={() => shareCsv.mutate()}
        />
        <Button
          fill
          icon="share-outline"
          label={t('company.statement.sharePdf')}
          isLoading={sharePdf.isPending}
          onPress={() => sharePdf.mutate()}
        />
      </Row>
    </>
  );
}

export function StatementScreen({route}: ScreenProps<'Statement'>) {
  const {month} = route.params;
  const getMonthName = useMonthName();
  const query = useStatement(month);
  return (
    <Screen
      header={<Header title={getMonthName(month)} />}
      footer={query.data && <ShareButtons month={month} />}>
      <QueryView query={query}>
        {statement => <StatementDetails statement={statement} />}
      </QueryView>
    </Screen>
  );
}
