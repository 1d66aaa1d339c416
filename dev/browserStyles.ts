/** Makes the preview's text inputs behave as a phone's: they grow, and have no focus ring. */
export function applyBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content } input, textarea { outline: none }';
  document.head.append(style);
}
