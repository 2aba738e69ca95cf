import {useState, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
import {countCharacters} from '../lib/text';
import {createStyleHook, useTheme} from '../theme/ThemeContext';
import {fonts, radii, sizes, spacing} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './Layout';
import {Text} from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Shows a counter. Longer text is kept, so that a paste is never cut silently. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(props.value ?? '');
  const message = error ?? hint;
  const isNarrowScreen = useIsNarrowScreen();
  useAnnouncement(error);

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        gap="md"
        style={[
          styles.frame,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}>
        {icon && !isNarrowScreen && <Icon name={icon} color="secondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.5}
          style={[styles.input, props.multiline && styles.multiline, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
      </Row>
      {(!!message || characterLimit !== undefined) && (
        <Row align="flex-start" justify="space-between" wrap={isNarrowScreen}>
          <Text
            variant="caption"
            color={error ? 'error' : 'secondary'}
            role={error ? 'alert' : undefined}>
            {message}
          </Text>
          {characterLimit !== undefined && (
            <Text
              variant="caption"
              color={characterCount > characterLimit ? 'error' : 'secondary'}
              isTabular
              style={styles.counter}>
              {`${characterCount} / ${characterLimit}`}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
  input: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
  },
  counter: {flexShrink: 0, marginLeft: 'auto'},
  multiline: {minHeight: 100, textAlignVertical: 'top'},
}));
