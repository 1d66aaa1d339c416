// Reloads the element marked data-refresh, and leaves the rest of the page and typed text alone.
const REFRESH_INTERVAL_MILLISECONDS = 5000;

async function refreshElement() {
  const element = document.querySelector('[data-refresh]');
  if (!element || document.hidden) return;
  const response = await fetch(location.href).catch(() => null);
  if (!response?.ok) return;
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const replacement = page.getElementById(element.id);
  if (replacement && replacement.textContent !== element.textContent) {
    element.replaceWith(replacement);
  }
}

setInterval(refreshElement, REFRESH_INTERVAL_MILLISECONDS);
