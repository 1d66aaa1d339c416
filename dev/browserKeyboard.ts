import { findReactProps } from './reactProps';

function submitOnEnter(event: KeyboardEvent): void {
  const { key, isComposing, target } = event;
  if (key !== 'Enter' || isComposing || !(target instanceof HTMLTextAreaElement)) return;
  const props = findReactProps(target, ({ submitBehavior }) => submitBehavior === 'blurAndSubmit');
  if (!props) return;
  event.preventDefault();
  props.onSubmitEditing?.({ nativeEvent: { text: target.value } } as never);
  target.blur();
}

/** react-native-web ignores `submitBehavior`, so Enter would add a line to a multiline input. */
export function enableSubmitBehavior(): void {
  document.addEventListener('keydown', submitOnEnter, { capture: true });
}
