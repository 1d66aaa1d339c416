import type { Page } from '@playwright/test';

interface Variant {
  width: number;
  height: number;
  colorScheme?: 'dark';
  language?: string;
  fontScale?: number;
}

/** The scripts find controls by their English text, so a variant lasts only for its picture. */
export const VARIANTS = {
  light: { width: 390, height: 844 },
  dark: { width: 430, height: 932, colorScheme: 'dark' },
  german: { width: 360, height: 740, language: 'de' },
  japanese: { width: 360, height: 740, language: 'ja', colorScheme: 'dark' },
  'large-text': { width: 360, height: 740, fontScale: 2 },
  spanish: { width: 360, height: 740, language: 'es' },
  french: { width: 360, height: 740, language: 'fr' },
  portuguese: { width: 360, height: 740, language: 'pt' },
  italian: { width: 360, height: 740, language: 'it' },
  dutch: { width: 360, height: 740, language: 'nl' },
  chinese: { width: 360, height: 740, language: 'zh-hans' },
  arabic: { width: 390, height: 844, language: 'ar' },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;

export async function applyVariant(page: Page, name: VariantName): Promise<void> {
  const { width, height, colorScheme, language = 'en', fontScale = 1 }: Variant = VARIANTS[name];
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme: colorScheme ?? 'light' });
  // The server's own pages have no controls.
  await page.evaluate((values) => window.previewControls?.apply(values), { language, fontScale });
}
