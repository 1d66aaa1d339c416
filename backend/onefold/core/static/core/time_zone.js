// Reloads the page in the browser's time zone, unless the URL already names one.
const select = document.querySelector('select[data-detect]');
const browserZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

if (select && browserZone && browserZone !== select.value) {
  const url = new URL(location.href);
  url.searchParams.set('timeZone', browserZone);
  location.replace(url);
}
