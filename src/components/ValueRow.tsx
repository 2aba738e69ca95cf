import {StyleSheet} from 'react-native';
import {spacing, type ColorName} from '../theme/tokens';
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
    <Row gap="none" wrap style={styles.row}>
      <Text variant={variant} color={isTotal ? 'text' : 'secondary'}>
        {label}
      </Text>
      <Text
        variant={variant}
        color={valueColor}
        align="right"
        style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {columnGap: spacing.md},
  value: {flexGrow: 1},
});
