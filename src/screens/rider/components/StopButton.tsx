import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {StopName} from '../../../navigation/routes/rider';
import {sizes} from '../../../theme/tokens';

export const STOP_TITLE_KEYS = {
  pickup: 'common.pickup',
  drop: 'common.destination',
} as const;

/** The same limit as in a text field. */
const MAX_FONT_SCALE = 1.5;
const VARIANTS = {filled: 'heading', empty: 'lead'} as const;
const COMPACT_VARIANTS = {filled: 'label', empty: 'body'} as const;

interface StopButtonProps {
  stop: StopName;
  label: string | undefined;
  /** Replaces the request for an address while `label` is undefined. */
  placeholder?: string;
  /** Leaves room for the keyboard. */
  isCompact?: boolean;
  onPress: () => void;
}

/** One end of the route in the request form. */
export function StopButton({
  stop,
  label,
  placeholder,
  isCompact,
  onPress,
}: StopButtonProps) {
  const {t} = useTranslation();
  const title = t(STOP_TITLE_KEYS[stop]);
  const text = label ?? placeholder ?? t(`rider.home.enter.${stop}`);
  const variants = isCompact ? COMPACT_VARIANTS : VARIANTS;
  return (
    <Touchable
      aria-label={`${title}: ${text}`}
      onPress={onPress}
      style={styles.button}>
      <Text
        variant="caption"
        color="secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </Text>
      <Text
        variant={label ? variants.filled : variants.empty}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={isCompact && label ? 1 : undefined}
        color={label ? 'text' : 'secondary'}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
