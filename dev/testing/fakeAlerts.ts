import type {
  Alert,
  AlertPermission,
  AlertService,
  AlertTarget,
} from '../../frontend/src/services/alerts';

/** The system's notification center, in memory. */
export class FakeAlerts implements AlertService {
  permission: AlertPermission = 'undetermined';
  /** How the user answers the permission prompt. */
  promptAnswer: AlertPermission = 'denied';
  requestCount = 0;
  isBackgroundRefreshEnabled = false;
  /** The tap that launches the app. */
  launchTarget?: AlertTarget;
  readonly pending = new Map<string, Alert & { time: number }>();
  delivered: Alert[] = [];
  tapAlert?: (target: AlertTarget) => void;
  runBackgroundRefresh?: () => Promise<void>;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.requestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async showAlert(alert: Alert) {
    this.delivered.push(alert);
  }

  async scheduleAlert(alert: Alert, time: number) {
    this.pending.set(alert.id, { ...alert, time });
  }

  async listPendingAlerts() {
    return [...this.pending.values()];
  }

  async cancelAlert(id: string) {
    this.pending.delete(id);
  }

  async listDeliveredIds() {
    return this.delivered.map(({ id }) => id);
  }

  async dismissAlert(id: string) {
    this.delivered = this.delivered.filter((alert) => alert.id !== id);
  }

  addTapListener(listener: (target: AlertTarget) => void) {
    this.tapAlert = listener;
    if (this.launchTarget) listener(this.launchTarget);
  }

  defineBackgroundRefresh(refresh: () => Promise<void>) {
    this.runBackgroundRefresh = refresh;
  }

  async setBackgroundRefresh(isEnabled: boolean) {
    this.isBackgroundRefreshEnabled = isEnabled;
  }
}
