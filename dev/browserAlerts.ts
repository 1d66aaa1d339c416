import type { Alert, AlertPermission } from '../frontend/src/services/alerts';
import { FakeAlerts } from './testing/fakeAlerts';

const PERMISSION_KEY = 'alert-permission';
const POLL_INTERVAL_MS = 1000;

/** Browser dialogs stand in for the prompt and for alerts, and hiding the tab for a refresh. */
export class BrowserAlerts extends FakeAlerts {
  override async getPermission() {
    return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as AlertPermission;
  }

  override async requestPermission() {
    if ((await this.getPermission()) === 'undetermined') {
      const isGranted = window.confirm('On a phone, this asks to allow notifications. Allow?');
      localStorage.setItem(PERMISSION_KEY, isGranted ? 'granted' : 'denied');
    }
    return this.getPermission();
  }

  override async showAlert({ title, body, target }: Alert) {
    if (window.confirm(`${title}\n${body}\n\nOpen it?`)) this.tapAlert?.(target);
  }

  override defineBackgroundRefresh(refresh: () => Promise<void>) {
    setInterval(() => this.showDueAlerts(), POLL_INTERVAL_MS);
    document.addEventListener('visibilitychange', () => {
      if (document.hidden && this.isBackgroundRefreshEnabled) refresh().catch(() => undefined);
    });
  }

  private showDueAlerts(): void {
    for (const alert of this.pending.values()) {
      if (alert.time <= Date.now()) {
        this.pending.delete(alert.id);
        void this.showAlert(alert);
      }
    }
  }
}
