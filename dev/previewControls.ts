/** Lets the screenshot script list the routes, and change the language and text size. */
import { Dimensions } from 'react-native';

import { listContributions, screens } from '../frontend/src/features/registry';
import { applyLanguage, i18n, type Language } from '../frontend/src/i18n';
import type { Role } from '../frontend/src/utils/roles';
import { findReactProps } from './reactProps';

export interface PreviewRoute {
  name: string;
  path: string;
  roles: readonly Role[];
  resourceName?: string;
}

const previousStyles = new Map<HTMLElement, Pick<CSSStyleDeclaration, 'fontSize' | 'lineHeight'>>();

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';

let reportedFontScale = 1;

// react-native-web always reports 1. This listener runs before those of the app's hooks.
Dimensions.addEventListener('change', ({ window }) => (window.fontScale = reportedFontScale));

function getMaxFontScale(element: HTMLElement): number {
  const props = findReactProps(
    element,
    (each) => each.allowFontScaling === false || Boolean(each.maxFontSizeMultiplier),
  );
  return props?.allowFontScaling === false ? 1 : (props?.maxFontSizeMultiplier ?? Infinity);
}

function scaleText(fontScale: number): void {
  previousStyles.forEach((style, element) => Object.assign(element.style, style));
  previousStyles.clear();
  if (fontScale === 1) return;
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const { style } = element;
    previousStyles.set(element, { fontSize: style.fontSize, lineHeight: style.lineHeight });
    style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) style.lineHeight = `${lineHeight * scale}px`;
  }
}

// Text can mount after a variant is applied, as when a language change refetches the screen's data.
let textObserver: MutationObserver | undefined;

export const previewControls = {
  listRoutes(role: Role): PreviewRoute[] {
    const routes: PreviewRoute[] = [...listContributions('tabs', role), ...screens];
    return routes
      .filter(({ roles }) => roles.includes(role))
      .map(({ name, path, roles, resourceName }) => ({ name, path, roles, resourceName }));
  },
  async apply({ language, fontScale }: { language: string; fontScale: number }): Promise<void> {
    textObserver?.disconnect();
    scaleText(1);
    if (language !== i18n.language) applyLanguage(language as Language);
    reportedFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    scaleText(fontScale);
    if (fontScale === 1) return;
    textObserver = new MutationObserver(() => scaleText(fontScale));
    textObserver.observe(document.body, { childList: true, subtree: true });
  },
};

declare global {
  interface Window {
    previewControls?: typeof previewControls;
  }
}
