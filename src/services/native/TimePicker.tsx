import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {Platform} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createStyleHook, useTheme} from '../../theme/ThemeContext';
import {radii, sizes, spacing} from '../../theme/tokens';
import type {TimePickerProps} from '../types';

/** The picker edits an instant. In GMT, every wall-clock time exists exactly once. */
function buildPickerProps({value, onChange}: TimePickerProps) {
  return {
    mode: 'time' as const,
    timeZoneName: 'GMT',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_: unknown, instant: Date) =>
      onChange(moment.utc(instant).format('HH:mm')),
  };
}

function TimeWheel(props: TimePickerProps) {
  const styles = useStyles();
  const {isDark} = useTheme();
  return (
    <DateTimePicker
      {...buildPickerProps(props)}
      display="spinner"
      // The locale is the only way to select a 24-hour clock on iOS.
      locale="en-GB"
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={props.label}
      style={styles.wheel}
    />
  );
}

function TimeDialogButton(props: TimePickerProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${props.label}: ${props.value}`}
      style={styles.button}
      onPress={() =>
        DateTimePickerAndroid.open({...buildPickerProps(props), is24Hour: true})
      }>
      <Icon name="time-outline" color="secondary" />
      <Text variant="title" isTabular>
        {props.value}
      </Text>
    </Touchable>
  );
}

export const TimePicker = Platform.OS === 'ios' ? TimeWheel : TimeDialogButton;

const useStyles = createStyleHook(colors => ({
  wheel: {alignSelf: 'center'},
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
}));
