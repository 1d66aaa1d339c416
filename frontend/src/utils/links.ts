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
