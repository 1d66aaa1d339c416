/** Lets the screenshot script change the open screen's language and text size. */
import { applyLanguage, i18n, type Language } from '../frontend/src/i18n';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

const previousStyles = new Map<HTMLElement, string>();

/** react-native-web drops the props that limit scaling, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(fontScale: number): void {
  previousStyles.forEach((cssText, element) => (element.style.cssText = cssText));
  previousStyles.clear();
  if (fontScale === 1) return;
  const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    previousStyles.set(element, element.style.cssText);
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

export const previewControls = {
  async apply({ language, fontScale }: { language: string; fontScale: number }): Promise<void> {
    scaleText(1);
    if (language !== i18n.language) applyLanguage(language as Language);
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    scaleText(fontScale);
  },
};

declare global {
  interface Window {
    previewControls?: typeof previewControls;
  }
}
