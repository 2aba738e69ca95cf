import {useTranslation} from 'react-i18next';
import type {Statement} from '../../../api/statements';
import {Tag} from '../../../components/Tag';
import {convertToHelsinki} from '../../../lib/helsinkiTime';
import {getServerTime} from '../../../lib/serverClock';

const STATE_TONES = {
  open: 'accent',
  issued: 'warning',
  overdue: 'error',
  paid: 'success',
} as const;

export function StatementTag({statement}: {statement: Statement}) {
  const {t} = useTranslation();
  const {status, dueDate} = statement;
  const today = convertToHelsinki(getServerTime()).format('YYYY-MM-DD');
  const isOverdue = status === 'issued' && dueDate !== null && dueDate < today;
  const state = isOverdue ? 'overdue' : status;
  return (
    <Tag
      label={t(`company.statement.status.${state}`)}
      tone={STATE_TONES[state]}
    />
  );
}
