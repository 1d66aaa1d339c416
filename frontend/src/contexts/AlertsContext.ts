import { useSyncExternalStore } from 'react';

import type { AlertManager, AlertState } from '../store/alerts/alertManager';
import { createRequiredContext } from './createRequiredContext';

export const [AlertsProvider, useAlerts] = createRequiredContext<AlertManager>('alerts');

export function useAlertState(): AlertState {
  const alerts = useAlerts();
  return useSyncExternalStore(alerts.subscribe, alerts.getState);
}
