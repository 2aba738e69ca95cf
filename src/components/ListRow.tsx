import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
import {sizes, spacing, type Tone} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Column} from './Layout';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A pressable row shows a chevron by default. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const content = (
    <>
      {icon && !isNarrowScreen && <IconBadge name={icon} tone={tone} />}
      {leading}
      <Column fill>
        <Text variant="label" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ??
        (onPress && (
          <Icon name="chevron-forward" size={18} color="secondary" />
        ))}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const CHOICE_ICONS = {
  radio: {checked: 'radio-button-on', unchecked: 'radio-button-off'},
  checkbox: {checked: 'checkbox', unchecked: 'square-outline'},
} as const;

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing' | 'role'> {
  role?: keyof typeof CHOICE_ICONS;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role = 'radio',
  isChecked,
  ...props
}: ChoiceRowProps) {
  const iconName = CHOICE_ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={
        <Icon
          name={iconName}
          size={24}
          color={isChecked ? 'primary' : 'secondary'}
        />
      }
      {...props}
    />
  );
}

export function SectionTitle({title}: {title: string}) {
  return (
    <Text
      variant="tag"
      color="secondary"
      role="heading"
      style={styles.sectionTitle}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  sectionTitle: {
    textTransform: 'uppercase',
    letterSpacing: 0.4,
    paddingVertical: spacing.sm,
  },
});
