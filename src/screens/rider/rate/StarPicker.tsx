import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {STAR_VALUES} from '../../../components/Stars';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useServices} from '../../../context/ServicesContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {spacing} from '../../../theme/tokens';

export type StarValue = (typeof STAR_VALUES)[number];

interface StarPickerProps {
  value: StarValue | undefined;
  error?: string;
  onChange: (value: StarValue) => void;
}

export function StarPicker({value, error, onChange}: StarPickerProps) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  useAnnouncement(error);
  const caption = value
    ? t(`rider.rate.meaning.${value}`)
    : t('rider.rate.tapStar');
  return (
    <Column gap="xs" align="center">
      <Row gap="none" role="radiogroup">
        {STAR_VALUES.map(star => {
          const isFilled = value !== undefined && star <= value;
          return (
            <Touchable
              key={star}
              role="radio"
              aria-label={t('rider.stars', {count: star})}
              aria-checked={star === value}
              style={styles.star}
              onPress={() => {
                haptics.trigger('selection');
                onChange(star);
              }}>
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={42}
                color={isFilled ? 'star' : 'secondary'}
              />
            </Touchable>
          );
        })}
      </Row>
      <Text
        variant="label"
        color={error ? 'error' : 'secondary'}
        align="center"
        maxFontSizeMultiplier={1.4}
        role={error ? 'alert' : undefined}>
        {error ?? caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({star: {padding: spacing.xs}});
