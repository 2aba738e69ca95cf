import {useTranslation} from 'react-i18next';
import {Icon} from './Icon';
import {Row} from './Layout';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export function Stars({value}: {value: number}) {
  const {t} = useTranslation();
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('rider.stars', {count: value})}>
      {STAR_VALUES.map(star => (
        <Icon
          key={star}
          name="star"
          size={15}
          color={star <= value ? 'star' : 'border'}
        />
      ))}
    </Row>
  );
}
