import {useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Pressable, TextInput} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatter} from '../../../hooks/useFormatter';
import {
  parsePriceInRange,
  stepPrice,
  type Range,
} from '../../../lib/offerInput';
import {parsePrice} from '../../../lib/price';
import {createStyleHook, useTheme} from '../../../theme/ThemeContext';
import {fonts, radii, sizes, typography} from '../../../theme/tokens';

const DIGIT_WIDTH = 21;
const SEPARATOR_WIDTH = 10;
const CARET_WIDTH = 4;

/** A TextInput does not shrink to its text, and the euro sign must stay beside the digits. */
function estimateTextWidth(text: string): number {
  return Array.from(text || '0').reduce(
    (width, character) =>
      width + (/[.,\s]/.test(character) ? SEPARATOR_WIDTH : DIGIT_WIDTH),
    CARET_WIDTH,
  );
}

interface PriceFieldProps {
  label: string;
  range: Range;
  hint?: string;
  /** Replaces the default message for a price above `range`. */
  tooHighMessage?: string;
}

/** The `price` field of the surrounding form. */
export function PriceField({
  label,
  range,
  hint,
  tooHighMessage,
}: PriceFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const {formatPrice, formatPriceInput} = useFormatter();
  const inputRef = useRef<TextInput>(null);

  function findError(text: string): string | undefined {
    const price = parsePriceInRange(text, range);
    if (!('error' in price)) {
      return undefined;
    }
    switch (price.error) {
      case 'tooLow':
        return t('driver.price.tooLow', {price: formatPrice(range.min)});
      case 'tooHigh':
        return (
          tooHighMessage ??
          t('driver.price.tooHigh', {price: formatPrice(range.max)})
        );
      default:
        return t(`common.price.${price.error}`);
    }
  }

  const {field, fieldState} = useController<{price: string}>({
    name: 'price',
    rules: {validate: findError},
  });
  const error = fieldState.error?.message;
  const message = error ?? hint;
  useAnnouncement(error);
  useImperativeHandle(field.ref, () => inputRef.current);

  const price = parsePrice(field.value);
  const cents = 'cents' in price ? price.cents : 0;
  const changePrice = (direction: 1 | -1) =>
    field.onChange(formatPriceInput(stepPrice(cents, direction, range)));
  const isSymbolFirst = formatPrice(0).startsWith('€');

  return (
    <Column gap="sm">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Row gap="md">
        <IconButton
          icon="remove"
          size={sizes.control}
          label={t('driver.price.decrease')}
          disabled={cents <= range.min}
          onPress={() => changePrice(-1)}
        />
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={[
            styles.frame,
            !isSymbolFirst && styles.symbolLast,
            !!error && styles.invalid,
          ]}
          onPress={() => inputRef.current?.focus()}>
          {!field.value.includes('€') && (
            <Text variant="hero" allowFontScaling={false} aria-hidden>
              €
            </Text>
          )}
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={message}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            placeholder="0"
            placeholderTextColor={colors.secondary}
            inputMode="decimal"
            returnKeyType="done"
            keyboardAppearance={isDark ? 'dark' : 'light'}
            selectTextOnFocus
            allowFontScaling={false}
            style={[
              styles.input,
              !isSymbolFirst && styles.inputBeforeSymbol,
              {width: estimateTextWidth(field.value)},
            ]}
          />
        </Pressable>
        <IconButton
          icon="add"
          size={sizes.control}
          label={t('driver.price.increase')}
          disabled={cents >= range.max}
          onPress={() => changePrice(1)}
        />
      </Row>
      {message && (
        <Text
          variant="caption"
          align="center"
          color={error ? 'error' : 'secondary'}
          role={error ? 'alert' : undefined}>
          {message}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    flex: 1,
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  symbolLast: {flexDirection: 'row-reverse', gap: 4},
  invalid: {borderColor: colors.error},
  input: {
    alignSelf: 'stretch',
    maxWidth: '80%',
    padding: 0,
    fontFamily: fonts.extraBold,
    fontSize: typography.hero.fontSize,
    color: colors.text,
  },
  inputBeforeSymbol: {textAlign: 'right'},
}));
