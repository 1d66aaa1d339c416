/** react-native-web ignores I18nManager. This makes the preview lay out as a right-to-left phone. */
import { I18nManager, StyleSheet, Text, TextInput, View, type ViewStyle } from 'react-native';

import type { LayoutDirectionService } from '../frontend/src/services/layoutDirection';

const DIRECTION_KEY = 'layout-direction';
const OPPOSITE_SIDES: Record<string, string> = {
  left: 'right',
  right: 'left',
  Left: 'Right',
  Right: 'Left',
};

type Props = { style?: unknown; dir?: string };
type ForwardRefComponent = { render(props: Props, ref: unknown): unknown };

const swapSide = (name: string) => name.replace(/left|right/i, (side) => OPPOSITE_SIDES[side]!);

function swapStyle(style: unknown, swapsTextAlign: boolean): unknown {
  if (Array.isArray(style)) return style.map((part) => swapStyle(part, swapsTextAlign));
  if (!style || typeof style !== 'object' || '$$css' in style) return style;
  const values = style as Record<string, unknown>;
  const swapped = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      swapSide(name),
      swapsTextAlign && name === 'textAlign' && value ? swapSide(value as string) : value,
    ]),
  );
  if (Object.entries(swapped).every(([name, value]) => values[name] === value)) return style;
  // react-native-web supports `pointerEvents: 'box-none'` only in a registered style.
  return 'pointerEvents' in swapped ? StyleSheet.create({ swapped }).swapped : swapped;
}

/** A phone swaps left and right in every style, except the alignment of a TextInput. */
function swapComponentStyles(): void {
  for (const component of [View, Text, TextInput]) {
    const target = component as unknown as ForwardRefComponent;
    const { render } = target;
    target.render = (props, ref) => {
      // react-native-web resolves start and end from the nearest `dir`, and a phone from `direction`.
      const dir = StyleSheet.flatten(props.style as ViewStyle)?.direction;
      return render({ dir, ...props, style: swapStyle(props.style, component !== TextInput) }, ref);
    };
  }
}

/** A browser measures right-to-left scroll offsets from the right edge, and a phone from the left. */
function measureScrollFromLeft(): void {
  const getOrigin = (element: Element) => {
    const { direction, overflowX } = getComputedStyle(element);
    const isMirrored = direction === 'rtl' && overflowX !== 'hidden';
    return isMirrored ? element.scrollWidth - element.clientWidth : 0;
  };
  const { get, set } = Object.getOwnPropertyDescriptor(Element.prototype, 'scrollLeft')!;
  Object.defineProperty(Element.prototype, 'scrollLeft', {
    get() {
      return get!.call(this) + getOrigin(this);
    },
    set(offset: number) {
      set!.call(this, offset - getOrigin(this));
    },
  });
  const scroll: (options: ScrollToOptions) => void = Element.prototype.scroll;
  Object.defineProperty(Element.prototype, 'scroll', {
    value({ left, ...options }: ScrollToOptions) {
      scroll.call(
        this,
        left === undefined ? options : { ...options, left: left - getOrigin(this) },
      );
    },
  });
}

/** Applies the stored direction to the page. Call it before the first render. */
export function createBrowserLayoutDirection(): LayoutDirectionService {
  const isRTL = localStorage.getItem(DIRECTION_KEY) === 'rtl';
  const constants = { isRTL, doLeftAndRightSwapInRTL: true };
  Object.assign(I18nManager, constants, { getConstants: () => constants });
  if (isRTL) {
    document.documentElement.dir = 'rtl';
    swapComponentStyles();
    measureScrollFromLeft();
  }
  return {
    isRightToLeft: isRTL,
    setRightToLeft: (value) => localStorage.setItem(DIRECTION_KEY, value ? 'rtl' : 'ltr'),
    // As on a phone, the app does not go on in the old direction.
    reloadApp: () => new Promise(() => location.reload()),
  };
}
