import {useTranslation} from 'react-i18next';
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
  return (
    <Row gap="md">
      <Column fill>
        <Text variant="label">{label}</Text>
      </Column>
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
  );
}
