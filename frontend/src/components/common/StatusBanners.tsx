import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/workspaceStore';
import { ADMIN_ROLES, STAFF_ROLES } from '../../utils/roles';
import { joinDetails } from '../../utils/text';
import { Notice } from './Notice';

function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnSyncScreen = useRoute().name === 'SyncIssues';
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const waitingCount = useAppSelector((state) => (isOnline ? 0 : state.queue.length));
  const failedCount = useAppSelector((state) => state.queue.filter((edit) => edit.error).length);
  const action =
    waitingCount + failedCount > 0 && !isOnSyncScreen
      ? { label: t('sync.view'), onPress: () => navigation.navigate('SyncIssues') }
      : undefined;

  if (!isOnline) {
    const waiting = waitingCount > 0 && t('sync.waitingCount', { count: waitingCount });
    const message = joinDetails(t('sync.offline'), waiting);
    return <Notice isBanner tone="warning" icon="cloud-off-outline" {...{ message, action }} />;
  }
  if (!action) return null;
  const message = t('sync.failedCount', { count: failedCount });
  return <Notice isBanner tone="error" icon="sync-alert" {...{ message, action }} />;
}

function SubscriptionBanner() {
  const { t } = useTranslation();
  const { role, subscription } = useWorkspace();
  const { showError } = useFeedback();
  const status = useAppSelector((state) => state.connection.subscriptionStatus);
  if (status === 'active') return null;
  const openManage = () => void subscription.openManage().catch(showError);
  const action = { label: t('common.manage'), onPress: openManage };
  const reasonKey = status === 'past_due' ? 'common.readOnlyPastDue' : 'common.readOnlyInactive';
  // A client or a learner would take the organization's overdue payment for their own.
  const message = t(STAFF_ROLES.includes(role) ? reasonKey : 'common.readOnlyGuest');
  return (
    <Notice
      isBanner
      tone="warning"
      icon="lock-outline"
      message={message}
      action={ADMIN_ROLES.includes(role) ? action : undefined}
    />
  );
}

export function StatusBanners() {
  return (
    <>
      <SubscriptionBanner />
      <SyncBanner />
    </>
  );
}
