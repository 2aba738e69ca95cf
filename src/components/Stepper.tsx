import {useTranslation} from 'react-i18next';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface StepperProps {
  label: string;
  value: number;
  range: {min: number; max: number};
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  range,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  const {t} = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const Container = isNarrowScreen ? Column : Row;
  return (
    <Container gap="md" justify="space-between">
      <Text variant="label">{label}</Text>
      <Row gap="md">
        <IconButton
          icon="remove"
          label={t('common.decrease', {label})}
          disabled={value <= range.min}
          onPress={() => onChange(Math.max(range.min, value - step))}
        />
        <Text
          variant="title"
          isTabular
          aria-live="polite"
          maxFontSizeMultiplier={1.2}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          label={t('common.increase', {label})}
          disabled={value >= range.max}
          onPress={() => onChange(Math.min(range.max, value + step))}
        />
      </Row>
    </Container>
  );
}
