import { Platform } from 'react-native';

function getDialString(phone: string): string {
  return phone.replace(' x', ',').replace(/[^\d+,]/g, '');
}

export const getCallUrl = (phone: string) => `tel:${getDialString(phone)}`;
export const getTextUrl = (phone: string) => `sms:${getDialString(phone).replace(/,.*/, '')}`;
export const getEmailUrl = (email: string) =>
  `mailto:${encodeURIComponent(email).replace('%40', '@')}`;

export function getDirectionsUrl(address: string): string {
  const query = encodeURIComponent(address.replace(/\s*\n\s*/g, ', '));
  return Platform.OS === 'ios' ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`;
}

/** Gives a typed address a web scheme, so that stored text can never open another kind of link. */
export function getWebUrl(address: string): string {
  return /^https?:\/\//i.test(address) ? address : `https://${address}`;
}

/** Returns the origin that `address` names, with HTTPS as the default, or '' if it names none. */
export function normalizeServerUrl(address: string): string {
  const origin = /^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(?=\/|$)/i;
  return origin.exec(getWebUrl(address.trim()))?.[0].toLowerCase() ?? '';
}

/** Loopback, private and carrier-grade NAT (VPN) ranges, and names that public DNS cannot resolve. */
const LOCAL_HOSTS = [
  /^(10|127)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+){2}$/,
  /^\[(::1|(f[cd]\w\w|fe80):.*)\]$/,
  /^[a-z][\w-]*$|\.local$/,
];

/** Whether `serverUrl` would send the session token across the internet unencrypted. */
export function isInsecureServerUrl(serverUrl: string): boolean {
  const host = /^http:\/\/(.*?)(:\d+)?$/.exec(normalizeServerUrl(serverUrl))?.[1];
  return host !== undefined && !LOCAL_HOSTS.some((pattern) => pattern.test(host));
}
