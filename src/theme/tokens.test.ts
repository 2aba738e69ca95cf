import {darkColors, lightColors, TONES} from './tokens';

const MINIMUM_CONTRAST = 4.5;
const SURFACES = ['background', 'card', 'inset'];
const TEXT_COLORS = [
  'text',
  'secondary',
  'primary',
  'accent',
  'success',
  'warning',
  'error',
];
const FILLS = ['successFill', 'errorFill', 'gradientStart', 'gradientEnd'];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(color => SURFACES.map(surface => [color, surface])),
  ...Object.values(TONES).flatMap(({color, tint}) => [
    [color, tint],
    ['text', tint],
    ['accent', tint],
  ]),
  ...FILLS.map(fill => ['onFill', fill]),
  ['onPrimary', 'primary'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const values = [first, second].map(color => getLuminance(color) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all text of the %s theme has a contrast of 4.5:1', (_, colors) => {
  const weakPairs = TEXT_PAIRS.filter(
    ([text, surface]) =>
      getContrast(colors[text], colors[surface]) < MINIMUM_CONTRAST,
  );

  expect(weakPairs).toEqual([]);
});
