import {useServices} from '../context/ServicesContext';
import {createStyleHook} from '../theme/ThemeContext';
import {radii, sizes, spacing} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows a chevron, because the chip opens a sheet. */
  opensSheet?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  icon,
  isSelected,
  opensSheet,
}: ChipProps) {
  const styles = useStyles();
  const {haptics} = useServices();
  const color = isSelected ? 'onPrimary' : 'text';

  function handlePress(): void {
    haptics.trigger('selection');
    onPress();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={handlePress}
      style={styles.target}>
      <Row gap="none" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="chip" color={color} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
        {opensSheet && <Icon name="chevron-down" size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  options: {value: Value; label: string}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <Row wrap style={useStyles().group}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  group: {rowGap: 0},
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    columnGap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
