import type { NotificationPreference } from '../../services/generated/api';
import type { Tone } from '../../styles/tokens';
import type { IconName } from '../common/Icon';

interface Tile {
  icon: IconName;
  tone: Tone;
}

const TILES_BY_KIND: Record<string, Tile> = {
  api_key: { icon: 'key', tone: 'warning' },
  assignment: { icon: 'account-arrow-left', tone: 'info' },
  booking: { icon: 'calendar-check', tone: 'info' },
  campaign_stopped: { icon: 'bullhorn', tone: 'error' },
  form_submitted: { icon: 'form-select', tone: 'warning' },
  lead: { icon: 'account-plus', tone: 'warning' },
  mention: { icon: 'at', tone: 'violet' },
  message_failed: { icon: 'message-alert', tone: 'error' },
  payment: { icon: 'cash-check', tone: 'success' },
  portal: { icon: 'folder-account', tone: 'teal' },
  signature: { icon: 'draw-pen', tone: 'success' },
  workflow: { icon: 'sitemap', tone: 'violet' },
} satisfies Record<NotificationPreference['kind'], Tile>;

/** A newer server can send a kind that this version does not know. */
export function getKindTile(kind: string): Tile {
  return TILES_BY_KIND[kind] ?? { icon: 'bell', tone: 'teal' };
}
