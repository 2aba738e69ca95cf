import {defineConfig} from '@playwright/test';
import baseConfig from './playwright.config';
import type {Variant} from './support/phone';

const SMALL = {width: 320, height: 568};
const LARGE = {width: 430, height: 932};

// Every language, theme, size and text scale occurs, without rendering each combination.
const VARIANTS: Record<string, Variant> = {
  'en-light': {
    language: 'en',
    colorScheme: 'light',
    viewport: {width: 390, height: 844},
    fontScale: 1,
  },
  'fi-dark-small': {
    language: 'fi',
    colorScheme: 'dark',
    viewport: SMALL,
    fontScale: 1,
  },
  'sv-dark-large': {
    language: 'sv',
    colorScheme: 'dark',
    viewport: LARGE,
    fontScale: 1,
  },
  'fi-light-200': {
    language: 'fi',
    colorScheme: 'light',
    viewport: {width: 360, height: 780},
    fontScale: 2,
  },
};

export default defineConfig<{variant: Variant}>({
  ...baseConfig,
  testMatch: '*.screens.ts',
  timeout: 300_000,
  globalTeardown: './support/contactSheets.ts',
  projects: Object.entries(VARIANTS).map(([name, variant]) => ({
    name,
    use: {variant},
  })),
});
