import type {ColorName} from '../theme/tokens';
import {Row} from './Layout';
import {Text} from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
  valueColor?: ColorName;
}

/** One line of a receipt or a list of details. */
export function ValueRow({label, value, isTotal, valueColor}: ValueRowProps) {
  const variant = isTotal ? 'label' : 'body';
  return (
    <Row justify="space-between" gap="none" wrap>
      <Text variant={variant} color={isTotal ? 'text' : 'secondary'}>
        {label}
      </Text>
      <Text variant={variant} color={valueColor}>
        {value}
      </Text>
    </Row>
  );
}
