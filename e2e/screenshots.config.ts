import {defineConfig} from '@playwright/test';
import baseConfig from './playwright.config';
import type {Variant} from './support/phone';

const SMALL = {width: 320, height: 568};
const LARGE = {width: 430, height: 932};

// Every pair of a language, a theme, a size and a text scale occurs in at least one variant.
const VARIANTS: Record<string, Variant> = {
  'en-light-large': {
    language: 'en',
    colorScheme: 'light',
    viewport: LARGE,
    fontScale: 1,
  },
  'en-dark-small-200': {
    language: 'en',
    colorScheme: 'dark',
    viewport: SMALL,
    fontScale: 2,
  },
  'fi-dark-large': {
    language: 'fi',
    colorScheme: 'dark',
    viewport: LARGE,
    fontScale: 1,
  },
  'fi-light-small-200': {
    language: 'fi',
    colorScheme: 'light',
    viewport: SMALL,
    fontScale: 2,
  },
  'sv-dark-small': {
    language: 'sv',
    colorScheme: 'dark',
    viewport: SMALL,
    fontScale: 1,
  },
  'sv-light-large-200': {
    language: 'sv',
    colorScheme: 'light',
    viewport: LARGE,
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
