import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

const LOCALES = { en: 'en-US', ja: 'ja-JP' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig({
  ...baseConfig,
  testMatch: '*.shots.ts',
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    (['light', 'dark'] as const).flatMap((colorScheme) =>
      VIEWPORTS.map((viewport) => ({
        name: `${language}-${colorScheme}-${viewport.width}`,
        use: { locale, colorScheme, viewport, contextOptions: { reducedMotion: 'reduce' } },
      })),
    ),
  ),
});
