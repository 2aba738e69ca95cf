import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from '@mantine/core';
import {
  darkColors,
  lightColors,
  radii,
  TONES,
  type ColorName,
  type Colors,
  type Tone,
} from '../../src/theme/tokens';

/** The CSS value of one of the app's colour tokens in the current theme. */
export function getColor(name: ColorName): string {
  return `var(--color-${name})`;
}

export function getToneStyle(tone: Tone) {
  return {c: getColor(TONES[tone].color), bg: getColor(TONES[tone].tint)};
}

const resolveVariantColors: VariantColorsResolver = input => {
  if (input.variant !== 'filled') {
    return defaultVariantColorsResolver(input);
  }
  const isDestructive = input.color === 'red';
  const background = getColor(isDestructive ? 'errorFill' : 'primary');
  return {
    background,
    hover: `color-mix(in srgb, ${background} 85%, ${getColor('gradientStart')})`,
    color: getColor(isDestructive ? 'onFill' : 'onPrimary'),
    border: 'none',
  };
};

const {text, secondary, border, inset, card, background} = darkColors;

export const theme = createTheme({
  fontFamily: '"Plus Jakarta Sans", system-ui, sans-serif',
  fontWeights: {regular: '500', medium: '700', bold: '700'},
  headings: {
    sizes: {
      h1: {fontSize: '1.875rem', fontWeight: '800', lineHeight: '1.25'},
      h2: {fontSize: '1rem', fontWeight: '700'},
    },
  },
  primaryColor: 'brand',
  colors: {
    brand: colorsTuple(lightColors.accent),
    // Mantine takes its dark surfaces and borders from these indexes.
    dark: [
      text,
      text,
      secondary,
      secondary,
      border,
      inset,
      inset,
      card,
      background,
      background,
    ],
  },
  variantColorResolver: resolveVariantColors,
  radius: {
    sm: `${radii.tag}px`,
    md: `${radii.control}px`,
    lg: `${radii.card}px`,
    xl: `${radii.sheet}px`,
  },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Text: {defaultProps: {size: 'sm'}},
    Anchor: {defaultProps: {size: 'sm', fw: 700}},
    Button: {defaultProps: {h: 44, variant: 'filled'}},
  },
});

function buildVariables(colors: Colors) {
  return {
    ...Object.fromEntries(
      Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]),
    ),
    '--mantine-color-text': colors.text,
    '--mantine-color-dimmed': colors.secondary,
    '--mantine-color-placeholder': colors.secondary,
    '--mantine-color-anchor': colors.accent,
    '--mantine-color-error': colors.error,
    '--mantine-color-default-color': colors.text,
    '--mantine-color-default-border': colors.border,
    '--mantine-color-brand-filled': colors.accent,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: buildVariables(lightColors),
  dark: buildVariables(darkColors),
});
