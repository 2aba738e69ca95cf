import {useTranslation} from 'react-i18next';
import {useFormatter} from '../hooks/useFormatter';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Tag} from './Tag';
import {Text} from './Text';

interface RatingLabelProps {
  ratingAvg: number | null;
  ratingCount: number;
}

/** "★ 4.8 (126)", or "New" for a driver with no ratings. */
export function RatingLabel({ratingAvg, ratingCount}: RatingLabelProps) {
  const {t} = useTranslation();
  const {formatDecimal} = useFormatter();
  if (ratingAvg === null) {
    return <Tag label={t('common.rating.new')} tone="warning" />;
  }
  const average = formatDecimal(ratingAvg);
  return (
    <Row
      gap="xs"
      accessible
      aria-label={t('common.rating.label', {average, count: ratingCount})}>
      <Icon name="star" size={14} color="star" />
      <Text variant="label">{average}</Text>
      <Text variant="caption" color="secondary">{`(${ratingCount})`}</Text>
    </Row>
  );
}
