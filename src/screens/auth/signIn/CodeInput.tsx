import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {createStyleHook} from '../../../theme/ThemeContext';
import {radii, sizes} from '../../../theme/tokens';

export const CODE_LENGTH = 6;
const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one transparent input, so that autofill and paste work. */
export function CodeInput({code, hasError, onChange}: CodeInputProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  useEffect(() => {
    if (hasError) {
      offset.set(
        withSequence(...SHAKE_OFFSETS.map(x => withTiming(x, {duration: 60}))),
      );
    }
  }, [hasError, offset]);

  return (
    <Animated.View style={shakeStyle}>
      <Row aria-hidden>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              hasError && styles.invalid,
              isFocused && index === code.length && styles.current,
            ]}>
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('account.code.label')}
        value={code}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  box: {
    flex: 1,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  current: {borderColor: colors.primary, backgroundColor: colors.card},
  invalid: {borderColor: colors.error, backgroundColor: colors.errorTint},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: 'transparent'},
}));
