/** Checks the native views of a render for what a phone's screen reader and renderer need. */
const REQUIRED_STATES = {
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
  tab: 'selected',
};
/** Only these translate `aria-label` to the native prop. */
const ARIA_COMPONENTS = ['View', 'Text', 'TextInput'];

const isHidden = ({ props }) => props['aria-hidden'] || props.accessibilityElementsHidden;

function getOwnLabel({ type, props }) {
  return (ARIA_COMPONENTS.includes(type) && props['aria-label']) || props.accessibilityLabel;
}

function getName(node) {
  if (typeof node === 'string') return node.trim();
  if (isHidden(node)) return '';
  return getOwnLabel(node) || (node.children ?? []).map(getName).join('');
}

function listOwnProblems(node) {
  const { type, props } = node;
  const role = props.role ?? props.accessibilityRole;
  const isInput = type === 'TextInput';
  const isSwitch = type.endsWith('Switch');
  const isPressable = Boolean(props.onClick ?? props.onPress) && props.accessible !== false;
  const state = isPressable && REQUIRED_STATES[role];
  const name = getName(node);
  return [
    isPressable && !role && 'no role',
    (isPressable || isInput || isSwitch || role === 'img') && !name && 'no label',
    state && props.accessibilityState?.[state] === undefined && `no ${state} state`,
    type !== 'Text' && node.children?.some((child) => typeof child === 'string') && 'bare text',
  ].flatMap((problem) => (problem ? `${role ?? type} "${name}": ${problem}` : []));
}

function listAccessibilityProblems(node) {
  if (Array.isArray(node)) return node.flatMap(listAccessibilityProblems);
  if (!node || typeof node === 'string' || isHidden(node)) return [];
  return [...listOwnProblems(node), ...listAccessibilityProblems(node.children ?? [])];
}

let watchedView;

/** Selects the result of `render()` that assertAccessible() checks, which runs after each test. */
export function watchView(view) {
  watchedView = view;
}

export function assertAccessible() {
  if (watchedView) expect(listAccessibilityProblems(watchedView.toJSON())).toEqual([]);
}
