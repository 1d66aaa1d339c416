/** Keeps the phone's alerts in step with the session, across all of the user's organizations. */
import { AppState } from 'react-native';

import type { AlertPermission, AlertTarget } from '../../services/alerts';
import { createHttpClient } from '../../services/httpClient';
import type { Services } from '../../services/types';
import { STAFF_ROLES } from '../../utils/roles';
import type { Session } from '../session';
import { getUserPrefix, getWorkspacePrefix } from '../storageKeys';
import { createValueStore } from '../valueStore';
import { fetchAlertData } from './alertRequests';
import { applySchedule, dismissOtherAlerts, showNewNotifications } from './alertSchedule';
import {
  type AlertSettings,
  DEFAULT_SETTINGS,
  remindersEntry,
  settingsEntry,
} from './alertStorage';
import { type AlertScope, buildTimedAlerts, type Reminder } from './reminders';

export interface AlertState {
  settings: AlertSettings;
  permission: AlertPermission;
  /** The last tap, until its workspace has opened the record. */
  tappedTarget: AlertTarget | null;
}

interface AlertWorkspace {
  membershipId: string;
  scope: AlertScope;
  storagePrefix: string;
}

export type AlertManager = ReturnType<typeof createAlertManager>;

export function areAlertsOn({ settings, permission }: AlertState): boolean {
  return settings.isEnabled === true && permission === 'granted';
}

export function createAlertManager(services: Services, session: Session) {
  const device = services.alerts;
  const { getState, subscribe, updateState } = createValueStore<AlertState>({
    settings: DEFAULT_SETTINGS,
    permission: 'undetermined',
    tappedTarget: null,
  });
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs operations in order, so that none schedules an alert after sign-out has canceled all. */
  function runSerially(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function getSettingsPrefix(): string | undefined {
    const { serverUrl, token, user } = session.getState();
    return token && user ? getUserPrefix(serverUrl, user.id) : undefined;
  }

  /** Lists the organizations where the signed-in user is staff. */
  function listWorkspaces(): AlertWorkspace[] {
    const { serverUrl, token, user, memberships } = session.getState();
    if (!token || !user || !memberships) return [];
    return memberships
      .filter(({ role }) => STAFF_ROLES.includes(role))
      .map(({ id, organization }) => ({
        membershipId: id,
        scope: { userId: user.id, organizationId: organization.id },
        storagePrefix: getWorkspacePrefix(serverUrl, user.id, organization.id),
      }));
  }

  const listAlertingWorkspaces = () => (areAlertsOn(getState()) ? listWorkspaces() : []);
  const isAlerting = (prefix: string) =>
    listAlertingWorkspaces().some(({ storagePrefix }) => storagePrefix === prefix);

  async function syncAlerts(): Promise<void> {
    const prefix = getSettingsPrefix();
    const settings = prefix ? await settingsEntry.loadValue(prefix) : DEFAULT_SETTINGS;
    updateState({ settings, permission: await device.getPermission() });
    const workspaces = listAlertingWorkspaces();
    const timedAlerts = await Promise.all(
      workspaces.map(async ({ scope, storagePrefix }) =>
        buildTimedAlerts(
          scope,
          await remindersEntry.loadValue(storagePrefix),
          settings.leadMinutes,
        ),
      ),
    );
    await applySchedule(device, timedAlerts.flat());
    const scopes = workspaces.map(({ scope }) => scope);
    await dismissOtherAlerts(device, scopes);
    await device.setBackgroundRefresh(workspaces.length > 0);
  }

  /** A failure is repeated when the app next becomes active. */
  const requestSync = () => void runSerially(syncAlerts).catch(() => undefined);

  function updateSettings(changes: Partial<AlertSettings>): Promise<void> {
    return runSerially(async () => {
      const prefix = getSettingsPrefix();
      if (!prefix) return;
      await settingsEntry.saveValue(prefix, { ...getState().settings, ...changes });
      // Nothing updates the stored reminders while alerts are off.
      for (const { storagePrefix } of changes.isEnabled === false ? listWorkspaces() : []) {
        await remindersEntry.saveValue(storagePrefix, []);
      }
      await syncAlerts();
    });
  }

  function saveReminders(storagePrefix: string, reminders: Reminder[]): Promise<void> {
    return runSerially(async () => {
      if (!isAlerting(storagePrefix)) return;
      await remindersEntry.saveValue(storagePrefix, reminders);
      await syncAlerts();
    });
  }

  async function refreshWorkspace({ scope, storagePrefix }: AlertWorkspace): Promise<void> {
    const { serverUrl } = session.getState();
    const client = createHttpClient({
      serverUrl,
      adapter: services.httpAdapter,
      organizationId: scope.organizationId,
      getToken: () => session.getAccountToken(serverUrl, scope.userId),
    });
    const { reminders, notifications } = await fetchAlertData(client, scope.userId, storagePrefix);
    await saveReminders(storagePrefix, reminders);
    await runSerially(async () => {
      if (!isAlerting(storagePrefix)) return;
      const { enabledAt } = getState().settings;
      const recent = notifications.filter(({ createdAt }) => Date.parse(createdAt) >= enabledAt);
      await showNewNotifications(device, scope, storagePrefix, recent);
    });
  }

  function handleTap(target: AlertTarget): void {
    const workspace = listWorkspaces().find(
      ({ scope }) =>
        scope.userId === target.userId && scope.organizationId === target.organizationId,
    );
    if (!workspace) return;
    void session.selectMembership(workspace.membershipId);
    updateState({ tappedTarget: target });
  }

  session.subscribe(requestSync);
  // The user can change the permission or the time zone while the app is in the background.
  AppState.addEventListener('change', (state) => state === 'active' && requestSync());
  device.addTapListener(handleTap);
  requestSync();

  return {
    getState,
    subscribe,
    updateSettings,
    saveReminders,
    clearTappedTarget: () => updateState({ tappedTarget: null }),
    /** Records the choice even without the permission, which the user may grant in Settings. */
    async enableAlerts(): Promise<void> {
      await device.requestPermission();
      await updateSettings({ isEnabled: true, enabledAt: Date.now() });
    },
    /** Asks a user who has not chosen yet. Resolves with whether that turned alerts on. */
    async offerAlerts(): Promise<boolean> {
      await runSerially(syncAlerts);
      if (getState().settings.isEnabled !== null) return false;
      const isEnabled = (await device.requestPermission()) === 'granted';
      await updateSettings({ isEnabled, enabledAt: Date.now() });
      return isEnabled;
    },
    async refreshInBackground(): Promise<void> {
      // This detects a revoked session or a lost membership. Offline, the sync still schedules
      // the stored reminders that MAX_PENDING_COUNT held back.
      try {
        if (getSettingsPrefix()) await session.refreshAccount();
      } finally {
        await runSerially(syncAlerts);
      }
      const results = await Promise.allSettled(listAlertingWorkspaces().map(refreshWorkspace));
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },
  };
}
