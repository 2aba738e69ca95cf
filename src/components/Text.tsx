import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {useHyphenation} from '../hooks/useHyphenation';
import {useTheme} from '../theme/ThemeContext';
import {typography, type ColorName} from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  maxFontSizeMultiplier?: number;
  /** Digits of equal width, for timers and columns of figures. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  maxFontSizeMultiplier = variant === 'hero' ? 1.4 : 2,
  style,
  children,
  ...props
}: TextProps) {
  const {colors} = useTheme();
  const hyphenationProps = useHyphenation(
    children,
    typography[variant].fontSize,
    maxFontSizeMultiplier,
  );
  const textStyle: TextStyle = {
    ...typography[variant],
    color: colors[color],
    textAlign: align,
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    flexShrink: 1,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[textStyle, style]}
      {...(props.numberOfLines === 1 ? {children} : hyphenationProps)}
      {...props}
    />
  );
}
