import { useEffect, useEffectEvent } from 'react';

import { useAlerts, useAlertState } from '../../contexts/AlertsContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useAppNavigation } from '../../navigation/routes';
import type { AlertTarget } from '../../services/alerts';
import { api } from '../../services/generated/api';

/** Opens the record of a tapped alert, once the workspace of its organization is open. */
export function useTappedAlert(): void {
  const alerts = useAlerts();
  const { tappedTarget } = useAlertState();
  const { organization } = useWorkspace();
  const navigation = useAppNavigation();
  const getOpenHandler = useOpenRecord();
  const [markRead] = api.useNotificationsReadCreateMutation();

  const openTarget = useEffectEvent(({ resource, recordId, notificationId }: AlertTarget) => {
    alerts.clearTappedTarget();
    if (notificationId) void markRead({ id: notificationId });
    const openRecord = recordId && getOpenHandler(resource, recordId);
    if (openRecord) openRecord();
    else navigation.navigate('Notifications');
  });
  useEffect(() => {
    if (tappedTarget?.organizationId === organization.id) openTarget(tappedTarget);
  }, [tappedTarget, organization.id]);
}
