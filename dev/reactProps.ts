import type { TextInputProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextInputProps | null;
}

/**
 * Returns the first matching props of `element`'s component or of an ancestor.
 * react-native-web drops the props that it does not support, so they are read from React's tree.
 */
export function findReactProps(
  element: HTMLElement,
  isMatch: (props: TextInputProps) => boolean,
): TextInputProps | undefined {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps && isMatch(fiber.memoizedProps)) return fiber.memoizedProps;
  }
  return undefined;
}
